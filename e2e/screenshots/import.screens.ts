import { DEMO_STORES } from '../../apps/server/dev/demo/stores';
import { createTeam } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

const HEADER = 'Unit;Address;Latitude;Longitude;Radius;Promoter;Weekdays';

async function chooseFile(phone, buttonName, lines) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl(buttonName);
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'stores-january.csv', mimeType: 'text/csv', buffer });
}

defineScreens('import', async (phone, capture) => {
  const { supervisor, promoter } = await createTeam(connectToApi());
  const { name, address, lat, lng } = DEMO_STORES[9];
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.tapControl('Import');
  await capture('import-start');
  await chooseFile(phone, 'Choose a file', [HEADER]);
  await phone.waitForText('Couldn’t read this file');
  await capture('import-file-error');
  await chooseFile(phone, 'Choose a file', [
    HEADER,
    `${name};${address};${lat};${lng};150;${promoter.username};Mon, Thu`,
    'Alba Lindavista;Av. Montevideo 363;19,4921;-99,1354',
    'Súper Nopal Anzures;Leibnitz 117;19,4310;-99,1789',
    'Colibrí Tacubaya;Av. Jalisco 180;;-99,1872',
    'Alba Santa Fe;Vasco de Quiroga 3800;19,3621;-99,2734;20',
    'Alba Lindavista;Av. Montevideo 363;19,4921;-99,1354',
  ]);
  await phone.waitForText('Match the columns');
  await capture('import-columns');
  await phone.tapControl(/^Name,/);
  await phone.tapControl('A · Unit', 'radio');
  await phone.tapControl('Show preview');
  await phone.waitForText('With problems');
  await capture('import-preview');
  await phone.tapControl(/^Import \d stores?/);
  await phone.waitForText(/imported/);
  await capture('import-done');
});
