/** Restarts a supervisor's app at `path`, from a screen that has the tab bar. */
export async function openDeepLink({ page, getByRole }, path) {
  await getByRole('tab', 'Library').waitFor();
  await page.goto(process.env.TEST_PREVIEW_URL + path);
}
