import { randomUUID } from 'node:crypto';
import { calculateDistanceM } from '@field-visit/domain';
import { buildStore, STORE_COORDINATES } from '@field-visit/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import {
  renderSignedInApp,
  setConditions,
  tapControl,
  typeInto,
  waitUntilGone,
} from '../../../test/render-app';
import { api, createPlannedVisit, createTeam } from '../../../test/server';

const SEARCH_LABEL = 'Name, chain or address';

async function findStoredStore(supervisor, name) {
  return (await supervisor.getJson('/stores')).stores.find((store) => store.name === name);
}

/** Shows the list, filtered to one new store and to any other whose name contains `suffix`. */
async function renderStoreList(device = createDevice()) {
  const { supervisor } = await createTeam(api);
  const suffix = randomUUID().slice(-12);
  const store = buildStore({ name: `Súper Nopal ${suffix}`, code: suffix });
  await supervisor.saveRecords('stores', [store]);
  await renderSignedInApp(supervisor, '/library', device);
  await typeInto(SEARCH_LABEL, suffix);
  await screen.findByText(store.name);
  return { supervisor, store, suffix, device };
}

async function fillNewStore(name) {
  await tapControl('New store');
  await typeInto('Name', name);
  await typeInto('Address', 'Liverpool 88');
}

async function dragMap() {
  const map = screen.getByTestId('map', { includeHiddenElements: true });
  await act(async () =>
    map.props.onLayout({ nativeEvent: { layout: { width: 350, height: 250 } } }),
  );
  await act(async () => map.props.onResponderMove({ nativeEvent: { pageX: 30, pageY: 0 } }));
}

it('finds a store whatever the case and accents of the search', async () => {
  const { store, suffix } = await renderStoreList();
  await typeInto(SEARCH_LABEL, `absent ${suffix}`);
  await screen.findByText('No stores match');

  await typeInto(SEARCH_LABEL, `SUPER ${suffix}`);

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

it('sends a store created offline when the connection returns', async () => {
  const { supervisor, suffix, device } = await renderStoreList();
  const name = `Alba ${suffix}`;
  await setConditions(device, { isAirplaneMode: true });
  await fillNewStore(name);
  await typeInto('Pin position', '19,42620; -99,16110');
  await act(async () => fireEvent(screen.getByLabelText('Check-in radius'), 'valueChange', 200));
  await tapControl('Save store');
  await screen.findByRole('button', { name: `${name}, Liverpool 88, Queued` });

  await setConditions(device, { isAirplaneMode: false });

  await waitUntilGone('Queued');
  expect(await findStoredStore(supervisor, name)).toMatchObject({
    lat: 19.4262,
    lng: -99.1611,
    radiusM: 200,
  });
});

async function saveConflictingEdit() {
  const { store } = await renderStoreList();
  await tapControl(new RegExp(store.name));
  await typeInto('Address', 'My address');
  const { supervisor: otherSupervisor } = await createTeam(api);
  const { updatedAt } = await findStoredStore(otherSupervisor, store.name);
  await otherSupervisor.sendEntries([
    { table: 'stores', record: { ...store, address: 'Their address' }, baseUpdatedAt: updatedAt },
  ]);
  await tapControl('Save store');
  return { store, otherSupervisor };
}

it('explains an edit that conflicts with another supervisor’s', async () => {
  await saveConflictingEdit();

  expect(await screen.findByText(/Someone else changed this first/)).toBeOnTheScreen();
});

it('keeps the other supervisor’s version after a conflict', async () => {
  const { store, otherSupervisor } = await saveConflictingEdit();
  await screen.findByText('Failed');

  expect((await findStoredStore(otherSupervisor, store.name)).address).toBe('Their address');
});

it.each(['Name', 'Address'])('rejects a blank %s', async (label) => {
  await renderStoreList();
  await fillNewStore('Alba Juárez');
  await typeInto(label, ' ');

  await tapControl('Save store');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('rejects a store without a pin', async () => {
  await renderStoreList();
  await fillNewStore('Alba Juárez');

  await tapControl('Save store');

  expect(screen.getByText(/Place the pin, use your position/)).toBeOnTheScreen();
});

it('names the store that already has a code', async () => {
  const { store } = await renderStoreList();
  await tapControl('New store');
  await typeInto('Store code', store.code);

  await tapControl('Save store');

  expect(screen.getByText(`${store.name} already has this code.`)).toBeOnTheScreen();
});

it('places the pin at the current position on a build with no map provider', async () => {
  const device = createDevice({ distanceM: 40 });
  device.services.MapView = null;
  const { supervisor, suffix } = await renderStoreList(device);
  await fillNewStore(`Alba ${suffix}`);

  await tapControl('Use my position');
  await screen.findByDisplayValue(/^19\.39/);
  await tapControl('Save store');

  await waitFor(async () => {
    const stored = await findStoredStore(supervisor, `Alba ${suffix}`);
    expect(calculateDistanceM(stored, STORE_COORDINATES)).toBeCloseTo(40, 0);
  });
});

it('does not place the pin while the map is zoomed out', async () => {
  await renderStoreList();
  await tapControl('New store');

  await dragMap();

  expect(screen.getByLabelText('Pin position')).toHaveDisplayValue('');
});

it('moves the pin with the map', async () => {
  const { store } = await renderStoreList();
  await tapControl(new RegExp(store.name));
  const initialText = (await screen.findByLabelText('Pin position')).props.value;

  await dragMap();

  expect(screen.getByLabelText('Pin position')).not.toHaveDisplayValue(initialText);
});

it('asks before discarding changes', async () => {
  await renderStoreList();
  await fillNewStore('Alba Juárez');

  await tapControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes a deleted store from the list', async () => {
  const { supervisor, store } = await renderStoreList();
  await tapControl(new RegExp(store.name));

  await tapControl('Delete store');
  await tapControl('Delete');

  expect(await screen.findByText('No stores match')).toBeOnTheScreen();
  expect(await findStoredStore(supervisor, store.name)).toBeUndefined();
});

it('disables a deletion while offline', async () => {
  const { store, device } = await renderStoreList();
  await tapControl(new RegExp(store.name));
  await setConditions(device, { isAirplaneMode: true });

  await tapControl('Delete store');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('opens a visit that blocks a deletion in the Plan tab', async () => {
  const name = `Colibrí ${randomUUID().slice(-12)}`;
  const { supervisor } = await createPlannedVisit(api, { store: { name } });
  await renderSignedInApp(supervisor, '/library');
  await typeInto(SEARCH_LABEL, name);
  await tapControl(new RegExp(name));
  await tapControl('Delete store');
  await tapControl('Delete');

  await tapControl('Open in Plan');

  expect(await screen.findByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: new RegExp(name) })).toBeOnTheScreen();
});
