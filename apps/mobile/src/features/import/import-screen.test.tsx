import { randomUUID } from 'node:crypto';
import { getWeekday, toCalendarDate } from '@field-visit/domain';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import { pressBackKey } from '../../../test/native-controls';
import { renderSignedInApp, setConditions, tapControl, typeInto } from '../../../test/render-app';
import { api, createSignedInUser, createTeam } from '../../../test/server';

const HEADER = 'Name,Address,Latitude,Longitude';
const SPANISH_WEEKDAYS = ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'];

const createSuffix = () => randomUUID().slice(-12);

async function renderImport(supervisor, lines, path = '/import?kind=stores') {
  const chooseFile = async () => ({ name: 'list.csv', content: new Blob([lines.join('\r\n')]) });
  return renderSignedInApp(supervisor, path, createDevice({}, { chooseFile }));
}

it('shows a promoter the visit from the last of 600 imported routes', async () => {
  const { supervisor, promoter } = await createTeam(api);
  const colleague = await createSignedInUser(api, { supervisor: supervisor.username });
  const suffix = createSuffix();
  const todayName = SPANISH_WEEKDAYS[getWeekday(toCalendarDate(new Date())) - 1];
  const storeLines = Array.from({ length: 600 }, (_, index) => {
    const route =
      index === 599
        ? `${promoter.username};${todayName}`
        : `${colleague.username};${SPANISH_WEEKDAYS[index % 6]}`;
    return `Zona ${index} ${suffix};Calle ${index};19,${index}1;-99,${index}1;${route}`;
  });
  await renderImport(supervisor, [
    'Rutas de enero',
    'Tienda;Dirección;Latitud;Longitud;Promotor;Días',
    ...storeLines,
  ]);

  await tapControl('Choose a file');
  await tapControl('Import 600 stores');
  await screen.findByText('600 stores imported');
  screen.unmount();
  await renderSignedInApp(promoter);

  expect(await screen.findByText(`Zona 599 ${suffix}`)).toBeOnTheScreen();
});

it.each([
  ['Alba,Sur 1,,-99.1', 'Latitude is missing'],
  ['Alba,Sur 1,19.4,-99.1,20', 'Radius must be 50 to 1,000 m'],
])('explains the row %j with %j', async (line, cause) => {
  const { supervisor } = await createTeam(api);
  await renderImport(supervisor, [`${HEADER},Radius`, line]);

  await tapControl('Choose a file');

  expect(await screen.findByLabelText(`Row 2, Alba, ${cause}, Problem`)).toBeOnTheScreen();
});

it('disables the import when every row has a problem', async () => {
  const { supervisor } = await createTeam(api);
  await renderImport(supervisor, [HEADER, 'Alba,Sur 1,,-99.1']);

  await tapControl('Choose a file');

  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('lists a store that is imported under a corrected column mapping', async () => {
  const { supervisor } = await createTeam(api);
  const name = `Alba ${createSuffix()}`;
  const lines = [HEADER.replace('Name', 'Unit'), `${name},Sur 1,19.4,-99.1`];
  await renderImport(supervisor, lines, '/library');
  await typeInto('Name, chain or address', name);
  await tapControl('Import');
  await tapControl('Choose a file');

  await tapControl(/^Name,/);
  await tapControl('A · Unit', 'radio');
  await tapControl('Show preview');
  await tapControl('Import 1 store');
  await tapControl('Done');

  expect(await screen.findByRole('button', { name: `${name}, Sur 1` })).toBeOnTheScreen();
});

it('returns from the column form to the preview on the Back key', async () => {
  const { supervisor } = await createTeam(api);
  await renderImport(supervisor, [HEADER, `${createSuffix()},Sur 1,19.4,-99.1`]);
  await tapControl('Choose a file');
  await tapControl(/^Columns/);

  await pressBackKey();

  expect(await screen.findByRole('button', { name: 'Import 1 store' })).toBeOnTheScreen();
});

it('imports products', async () => {
  const { supervisor } = await createTeam(api);
  const name = `Brisal ${createSuffix()}`;
  await renderImport(supervisor, ['Produto', name], '/import?kind=products');

  await tapControl('Choose a file');
  await tapControl('Import 1 product');

  await screen.findByText('1 product imported');
  const { products } = await supervisor.getJson('/products');
  expect(products).toContainEqual(expect.objectContaining({ name }));
});

it('explains why a file is rejected', async () => {
  const { supervisor } = await createTeam(api);
  await renderImport(supervisor, [HEADER, '"Alba,Sur 1,19.4,-99.1']);

  await tapControl('Choose a file');

  expect(await screen.findByText(/Row 2 has a quotation mark/)).toBeOnTheScreen();
});

it('keeps the file for another attempt while offline', async () => {
  const { supervisor } = await createTeam(api);
  const { device } = await renderImport(supervisor, [HEADER, `${createSuffix()},Sur 1,19.4,-99.1`]);
  await setConditions(device, { isAirplaneMode: true });
  await tapControl('Choose a file');
  await screen.findByText('The server could not be reached.');
  await setConditions(device, { isAirplaneMode: false });

  await tapControl('Try again');

  expect(await screen.findByRole('button', { name: 'Import 1 store' })).toBeOnTheScreen();
});
