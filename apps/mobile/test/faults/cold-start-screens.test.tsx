import { setTimeout } from 'node:timers/promises';
import { toCalendarDate } from '@field-visit/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { saveCheckOut } from '@/data/actions/attendances';
import { submitResponse } from '@/data/actions/responses';
import { SNAPSHOT_QUERY_KEY } from '@/data/snapshot-refresher';
import { createCheckedInPhone } from '../checked-in-phone';
import { buildFix } from '../open-user-session';
import { formatLongDate, openCalendarAt } from '../pages/today-page';
import { renderApp, tapControl } from '../render-app';

const DAY_MS = 86_400_000;

/** An offline phone with yesterday's finished, unsent visit, whose read awaits `beforeRead()`. */
async function createPhoneWithEarlierVisit(beforeRead) {
  const phone = await createCheckedInPhone();
  const { device, session, visit, template } = phone;
  const detail = session.getDetail(visit);
  await submitResponse(session.localStore, { detail, template }, { price: 1 });
  await saveCheckOut(session.localStore, detail, buildFix());
  device.setConditions({ isAirplaneMode: true });
  device.advanceClock(DAY_MS);
  const { storage } = device.services;
  const { getMany } = storage;
  storage.getMany = async (keys) => {
    if (keys.some((key) => key.endsWith(`changes/${visit.id}`))) await beforeRead();
    return getMany(keys);
  };
  return phone;
}

describe("while an earlier day's visit is being read", () => {
  const waitForever = () => new Promise(() => undefined);

  it('the Sync queue does not say that everything has been sent', async () => {
    const { device } = await createPhoneWithEarlierVisit(waitForever);
    renderApp(device);

    await tapControl(/^Sync queue/);

    await screen.findByRole('heading', { name: 'Sync queue' });
    expect(screen.queryByText('Everything has been sent')).toBeNull();
  });

  it('its day does not show it as incomplete', async () => {
    const { device, visit } = await createPhoneWithEarlierVisit(waitForever);
    renderApp(device);
    await screen.findByText('No stores planned for today.');

    await openCalendarAt(visit.planDate, toCalendarDate(device.services.clock.getNow()));
    await tapControl(formatLongDate(visit.planDate));

    expect(screen.queryByText('Incomplete')).toBeNull();
  });

  it('its screen does not report the failed plan download', async () => {
    const { device, visit, promoter } = await createPhoneWithEarlierVisit(waitForever);

    const { queryClient } = await renderApp(device, `/visits/${visit.id}`).getUserRuntime(
      promoter.id,
    );
    await waitFor(() =>
      expect(queryClient.getQueryState([SNAPSHOT_QUERY_KEY, 'plan'])?.status).toBe('error'),
    );
    await act(() => setTimeout(0));

    expect(screen.queryByText('Couldn’t load your plan')).toBeNull();
  });
});

it("lists an earlier day's unsent work on a retry after its read failed", async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const beforeRead = jest.fn().mockRejectedValue(new Error('I/O error'));
  const { device } = await createPhoneWithEarlierVisit(beforeRead);
  renderApp(device);
  await screen.findByText('Something went wrong');
  beforeRead.mockResolvedValue(undefined);

  await tapControl('Try again');
  await tapControl(/^Sync queue/);

  expect(await screen.findByText('4 items to send')).toBeOnTheScreen();
});
