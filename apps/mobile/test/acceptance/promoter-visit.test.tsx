import { buildAttendance, buildCheckOut } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { renderReview } from '../pages/review-page';
import { keepPhoto, renderOpenVisit, renderPlannedVisit } from '../pages/visit-page';
import {
  renderApp,
  renderSignedInApp,
  setConditions,
  tapControl,
  typeInto,
  waitUntilSynced,
} from '../render-app';
import { api, createPlannedVisit, getReview } from '../server';

const MINUTE_MS = 60_000;

it('acceptance check 1: a fresh install shows only the sign-in form', async () => {
  renderApp();

  await screen.findByLabelText('Username');

  const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonNames).toEqual(['Show password', 'Sign in']);
  expect(screen.queryByText(/sign up|register|create/i)).toBeNull();
});

it('acceptance check 2: a check-in 40 m from the store is inside and starts the visit', async () => {
  const { promoter, visit } = await renderPlannedVisit({ conditions: { distanceM: 40 } });

  await tapControl('Check in');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  await waitUntilSynced();
  expect(await getReview(promoter, visit)).toMatchObject({
    visit: { status: 'in_progress' },
    attendances: [{ type: 'check_in', inside: true }],
  });
});

it('acceptance check 3: a check-in 900 m away needs confirmation and is flagged', async () => {
  const { supervisor, visit } = await renderPlannedVisit({ conditions: { distanceM: 900 } });

  await tapControl('Check in');
  await screen.findByText('You are outside the store area');
  await tapControl('Check in anyway');
  await waitUntilSynced();

  expect(await getReview(supervisor, visit)).toMatchObject({
    attendances: [{ inside: false }],
    flags: ['outside_geofence'],
  });
  screen.unmount();
  await renderReview({ supervisor, visit });
  expect(screen.getByText('Outside area')).toBeOnTheScreen();
  expect(screen.getByText(/check-in was 900 m from the store/)).toBeOnTheScreen();
});

it('acceptance check 4: a blank required price blocks the submit and keeps the draft', async () => {
  const questions = [
    { id: 'price', type: 'price', label: 'Promo price', required: true },
    { id: 'isSetUp', type: 'yesno', label: 'Is the display set up?' },
  ];
  await renderOpenVisit({ template: { questions } });
  await tapControl(/^Display check/);
  await tapControl('Yes', 'radio');

  await tapControl('Submit');

  expect(await screen.findByText('Enter a price to submit.')).toBeOnTheScreen();
  await tapControl('Back');
  expect(await screen.findByRole('button', { name: /^Display check.*Draft$/ })).toBeOnTheScreen();
});

it('acceptance check 5: a visit worked in airplane mode is sent on reconnecting', async () => {
  const { device, supervisor, visit } = await renderPlannedVisit();
  await setConditions(device, { isAirplaneMode: true });

  await tapControl('Check in');
  await tapControl(/^Display check/);
  await typeInto('Promo price', '12,50');
  await tapControl('Submit');
  await keepPhoto();
  await keepPhoto();
  await tapControl('Check out');
  await tapControl('Sync queue, Offline · 6');
  expect(await screen.findAllByText('Queued')).toHaveLength(6);
  await setConditions(device, { isAirplaneMode: false });

  await screen.findByText('Everything has been sent');
  expect(await getReview(supervisor, visit)).toMatchObject({
    attendances: [{ type: 'check_in' }, { type: 'check_out' }],
    responses: [{ answers: { price: 12.5 } }],
    mediaItems: [{ kind: 'photo' }, { kind: 'photo' }],
  });
  screen.unmount();
  await renderReview({ supervisor, visit });
  expect(screen.getByLabelText(/Checked out, Inside area$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Promo price, $12.50')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo taken at/ })).toHaveLength(2);
});

it('acceptance check 6: re-entering records a second check-in and adds both pairs', async () => {
  const { promoter, visit } = await createPlannedVisit(api, { visit: { requiredTemplateIds: [] } });
  const getPastTimestamp = (minutes) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();
  await promoter.saveRecords('attendances', [
    buildAttendance({ visitId: visit.id, at: getPastTimestamp(40) }),
    buildCheckOut({ visitId: visit.id, at: getPastTimestamp(10) }),
  ]);
  const { device } = await renderSignedInApp(promoter, `/visits/${visit.id}`);

  await tapControl('Re-enter visit');
  await screen.findByText('In progress');
  device.advanceClock(5 * MINUTE_MS);
  await tapControl('Check out');

  expect(await screen.findByLabelText('Time on site, 35 min')).toBeOnTheScreen();
  await waitUntilSynced();
  const { attendances } = await getReview(promoter, visit);
  expect(attendances.map(({ type }) => type)).toEqual([
    'check_in',
    'check_out',
    'check_in',
    'check_out',
  ]);
});

it('acceptance check 11: denied location blocks the check-in and offers the settings', async () => {
  const { runtime, promoter } = await renderPlannedVisit({
    conditions: { locationPermission: 'denied' },
  });

  await tapControl('Check in');

  expect(await screen.findByText('Allow location to check in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  const { partitions } = (await runtime.getUserRuntime(promoter.id)).localStore.state.getState();
  expect([...partitions]).toEqual([]);
});
