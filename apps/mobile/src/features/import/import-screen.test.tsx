import { randomUUID } from 'node:crypto';
import { getWeekday, toCalendarDate } from '@field-visit/domain';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import { renderSignedInApp, setConditions, tapControl, typeInto } from '../../../test/render-app';
import { api, createSignedInUser, createTeam } from '../../../test/server';

const HEADER = 'Name,Address,Latitude,Longitude';
const SPANISH_WEEKDAYS = ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'];

const createSuffix = () => randomUUID().slice(-12);

async function renderImport(supervisor, lines, path = '/import?kind=stores') {
  const chooseFile = async () => ({ name: 'list.csv', content: new Blob([lines.join('\r\n')]) });
  return renderSignedInApp(supervisor, path, createDevice({}, { chooseFile }));
}

it('takes a file of 600 stores with routes to a promoter’s Today', async () => {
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

it('lists each problem with its row and cause', async () => {
  const { supervisor } = await createTeam(api);
  await renderImport(supervisor, [HEADER, 'Colibrí Tacubaya,Sur 1,,-99.1']);

  await tapControl('Choose a file');

  expect(
    await screen.findByLabelText('Row 2, Colibrí Tacubaya, Latitude is missing, Problem'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('imports under a corrected column mapping, and shows the store in the list', async () => {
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

it('explains why a file is refused', async () => {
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
