import { DEMO_STORES } from '../../apps/server/dev/demo/stores';
import { createTeam } from '../../apps/server/test/factories';
import { chooseCsvFile } from '../support/csv-file';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

const HEADER = 'Unit;Address;Latitude;Longitude;Radius;Promoter;Weekdays';

function chooseFile(phone, lines) {
  return chooseCsvFile(phone, 'Choose a file', 'stores-january.csv', lines);
}

defineScreens('import', async (phone, capture) => {
  const { supervisor, promoter } = await createTeam(connectToApi());
  const { name, address, lat, lng } = DEMO_STORES[9];
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.tapControl('Import');
  await capture('import-start');
  await chooseFile(phone, [HEADER]);
  await phone.waitForText('Couldn’t read this file');
  await capture('import-file-error');
  await chooseFile(phone, [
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

defineScreens('import of a large file', async (phone, capture) => {
  const lines = Array.from(
    { length: 2_500 },
    (_, index) => `Alba ${index};Sur ${index};19,4;-99,1`,
  );
  await phone.signIn((await createTeam(connectToApi())).supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.tapControl('Import');
  const requests = await holdRequests(phone, /^\/imports\//);
  await chooseFile(phone, ['Name;Address;Latitude;Longitude', ...lines]);
  await capture('import-sending');
  await requests.failRequests();
  await phone.waitForText('Couldn’t send the file');
  await capture('import-upload-error');
  await requests.stopHolding();
  await phone.tapControl('Try again');
  await phone.waitForText('Ready to import');
  await capture('import-large-preview');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Import 2,500 stores');
  await phone.waitForText('The import did not finish');
  await capture('import-offline');
});
