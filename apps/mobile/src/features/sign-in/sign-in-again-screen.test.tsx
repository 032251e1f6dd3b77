import { screen } from '@testing-library/react-native';
import { renderPlannedVisit } from '../../../test/pages/visit-page';
import {
  renderSignedInApp,
  setConditions,
  tapControl,
  typeInto,
  waitUntilSynced,
} from '../../../test/render-app';
import { api, createTeam, getReview } from '../../../test/server';

const NEW_PASSWORD = 'a password after the reset';

/** Ends the session on the server, then checks in and returns to Today. */
async function checkInAfterExpiry() {
  const context = await renderPlannedVisit();
  await api.runAdministration('resetPassword', context.promoter.username, NEW_PASSWORD);
  await tapControl('Check in');
  await screen.findByText('Tasks');
  await tapControl('Back');
  await screen.findByText('Sign in to send your work.');
  return context;
}

async function signInAgain(password) {
  await tapControl('Sign in again');
  await typeInto('Password', password);
  await tapControl('Sign in');
}

describe('An expired session', () => {
  it('keeps the work on the phone', async () => {
    const { supervisor, visit } = await checkInAfterExpiry();

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect((await getReview(supervisor, visit)).attendances).toEqual([]);
  });

  it('sends the work after signing in from Today', async () => {
    const { supervisor, visit } = await checkInAfterExpiry();

    await signInAgain(NEW_PASSWORD);
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).visit.status).toBe('in_progress');
  });

  it('empties the Sync queue after signing in from there', async () => {
    await checkInAfterExpiry();
    await tapControl(/^Sync queue/);

    await signInAgain(NEW_PASSWORD);

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  it('sends the work after signing in with a code and choosing a password', async () => {
    const { supervisor, promoter, visit } = await checkInAfterExpiry();
    const { code } = await api.runAdministration('issueSignInCode', promoter.username);

    await signInAgain(code);
    await typeInto('New password', NEW_PASSWORD);
    await typeInto('Repeat new password', NEW_PASSWORD);
    await tapControl('Save password');
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).visit.status).toBe('in_progress');
  });

  it("leads to sign-in from a supervisor's Library", async () => {
    const { supervisor } = await createTeam(api);
    await renderSignedInApp(supervisor, '/library');
    await screen.findByText('New store');
    await api.runAdministration('resetPassword', supervisor.username, NEW_PASSWORD);

    await tapControl('Surveys', 'tab');

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const { device } = await checkInAfterExpiry();
    await setConditions(device, { isAirplaneMode: true });

    await signInAgain(NEW_PASSWORD);

    expect(await screen.findByText('Connect to sign in.')).toBeOnTheScreen();
  });
});
