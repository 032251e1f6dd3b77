import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeNotificationChannel } from '../../../dev/fake-notification-channel';
import { createDevice } from '../../../test/create-device';
import {
  renderSignedInApp,
  setConditions,
  tapControl,
  waitUntilGone,
} from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, createTeam } from '../../../test/server';

async function listNotifications(user) {
  return (await user.getJson('/notifications')).notifications;
}

/** Nothing reaches this app live except what the test emits on the returned channel. */
async function renderWithScriptedChannel(user, path) {
  const device = createDevice();
  const channel = createFakeNotificationChannel();
  device.services.notificationChannel = channel;
  await renderSignedInApp(user, path, device);
  await waitFor(() => expect(channel.getSubscriberCount()).toBe(1));
  return channel;
}

describe('the Notifications screen', () => {
  it('opens the visit of a notification', async () => {
    const { promoter } = await createPlannedVisit(api);
    await renderSignedInApp(promoter, '/inbox');

    await tapControl(/^Unread, New assignment/);

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('marks an opened notification read on the server', async () => {
    const { promoter } = await createPlannedVisit(api);
    await renderSignedInApp(promoter, '/inbox');

    await tapControl(/^Unread, New assignment/);

    await waitFor(async () => expect((await listNotifications(promoter))[0].readAt).not.toBeNull());
  });

  it('explains a visit that is beyond the dates on the phone', async () => {
    const planDate = addCalendarDays(toCalendarDate(new Date()), 30);
    const { promoter } = await createPlannedVisit(api, { visit: { planDate } });
    await renderSignedInApp(promoter, '/inbox');

    await tapControl(/^Unread, New assignment/);

    expect(await screen.findByText('This visit is not in your plan')).toBeOnTheScreen();
  });

  it("clears the tab's badge when all are marked read offline", async () => {
    const team = await createPlannedVisit(api);
    await assignVisit(team);
    const { device } = await renderSignedInApp(team.promoter, '/inbox');
    await screen.findByRole('tab', { name: 'Inbox, 2' });
    await setConditions(device, { isAirplaneMode: true });

    await tapControl('Mark all read');

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('downloads what was missed when the channel asks for a catch-up', async () => {
    const team = await createTeam(api);
    const channel = await renderWithScriptedChannel(team.promoter, '/inbox');
    await screen.findByText('No notifications yet');
    await assignVisit(team);

    await act(async () => channel.emitCatchUp());

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('downloads what the socket missed in airplane mode', async () => {
    const team = await createTeam(api);
    const { device } = await renderSignedInApp(team.promoter, '/inbox');
    await waitFor(() => expect(device.socketMessages).toEqual([{ type: 'pong' }]));
    await setConditions(device, { isAirplaneMode: true });
    await assignVisit(team);

    await setConditions(device, { isAirplaneMode: false });

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    expect(device.socketMessages.map(({ type }) => type)).not.toContain('new_assignment');
  });
});

describe('a live notification', () => {
  async function renderBanner() {
    const { promoter } = await createPlannedVisit(api);
    const channel = await renderWithScriptedChannel(promoter, '/');
    const [notification] = await listNotifications(promoter);
    await act(async () => channel.emitNotification(notification));
  }

  it('opens its visit from the banner', async () => {
    await renderBanner();

    await tapControl(/^New assignment, Bodega Faro Narvarte/);

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('stays unread when its banner is dismissed', async () => {
    await renderBanner();

    await tapControl('Dismiss notification');

    await waitUntilGone('New assignment');
    expect(await screen.findByRole('tab', { name: 'Inbox, 1' })).toBeOnTheScreen();
  });

  it('shows a cancellation on an open visit, and keeps its check-in', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const { device } = await renderSignedInApp(promoter, `/visits/${visit.id}`);
    await screen.findByRole('button', { name: 'Check in', disabled: false });
    await setConditions(device, { isAirplaneMode: true });
    await tapControl('Check in');
    await screen.findByText('In progress');

    await supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);
    await setConditions(device, { isAirplaneMode: false });

    expect(await screen.findByText('Cancelled by supervisor')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });
});
