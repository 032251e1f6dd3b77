/** Matches an accessible name that continues with a value, a subtitle or a badge. */
export const matchPrefix = (text) => new RegExp(`^${text}`);

export function openTab({ phone, t }, routeName) {
  return phone.tapControl(matchPrefix(t(`tabs.${routeName}`)), 'tab');
}

export async function openLibrarySection(context, section) {
  const { phone, t } = context;
  await openTab(context, 'library');
  await phone.tapControl(t(`library.section.${section}`), 'tab');
}

export function waitUntilSheetCloses(phone) {
  return phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function selectOption(phone, fieldLabel, optionLabel) {
  await phone.tapControl(matchPrefix(`${fieldLabel}, `));
  await phone.tapControl(optionLabel, 'radio');
  await waitUntilSheetCloses(phone);
}
