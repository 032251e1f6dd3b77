/** Taps `buttonName`, and answers the file picker that it opens with a CSV file of `lines`. */
export async function chooseCsvFile(phone, buttonName, fileName, lines) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl(buttonName);
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: fileName, mimeType: 'text/csv', buffer });
}
