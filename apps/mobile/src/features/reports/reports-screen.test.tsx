import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createVisitWithPendingPhoto } from '../../../../server/test/reports';
import { renderSignedInApp, setConditions, tapControl } from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit } from '../../../test/server';

const LAST_WEEK_VISIT = { planDate: addCalendarDays(toCalendarDate(new Date()), -7) };

async function renderNewReport(context) {
  const { supervisor } = context ?? (await createPlannedVisit(api, { visit: LAST_WEEK_VISIT }));
  return (await renderSignedInApp(supervisor, '/reports/new')).device;
}

async function waitForSharedFile(device) {
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0];
}

async function openReportsAfterVisit() {
  const { supervisor, promoter, visit } = await createPlannedVisit(api, { visit: LAST_WEEK_VISIT });
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
  await renderSignedInApp(supervisor, '/team');
  await tapControl(/^Reports/);
}

/** Starts a download that reports 2 MB and then waits until it is aborted. */
async function startStalledDownload() {
  const device = await renderNewReport();
  device.services.fileSharer.downloadFile = ({ signal, onProgress }) => {
    onProgress({ receivedBytes: 2 * 1024 * 1024, totalBytes: null });
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  await tapControl('Share report');
  return device;
}

it("shows last week's coverage in the trend", async () => {
  await openReportsAfterVisit();

  expect(await screen.findByLabelText(/100%, 1 of 1 visited/)).toBeOnTheScreen();
});

it("shows the days since a store's last visit", async () => {
  await openReportsAfterVisit();

  expect(await screen.findByText('7 days')).toBeOnTheScreen();
});

it("shares last week's workbook by default", async () => {
  const device = await renderNewReport();

  await tapControl('Share report');

  expect((await waitForSharedFile(device)).fileName).toMatch(/^Visit report .*\.xlsx$/);
});

it('shares only the visits of the chain in the route', async () => {
  const chain = randomUUID();
  const context = await createPlannedVisit(api, { visit: LAST_WEEK_VISIT });
  await assignVisit(context, { store: { chain }, visit: LAST_WEEK_VISIT });
  const { device } = await renderSignedInApp(context.supervisor, `/reports/new?chain=${chain}`);
  await tapControl(/^CSV table/, 'radio');

  await tapControl('Share report');

  const text = await (await waitForSharedFile(device)).content.text();
  expect(text.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining(chain)]);
});

it('says how many files have not arrived', async () => {
  await renderNewReport(await createVisitWithPendingPhoto(api));

  await tapControl('This week', 'tab');

  expect(await screen.findByText('1 file has not arrived yet')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  await startStalledDownload();

  expect(await screen.findByText('Downloading, 2 MB')).toBeOnTheScreen();
});

it('returns to the form after a cancellation', async () => {
  const device = await startStalledDownload();
  await screen.findByText('Downloading, 2 MB');

  await tapControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Share report' })).toBeEnabled();
  expect(screen.queryByText('Couldn’t create the report')).toBeNull();
  expect(device.sharedFiles).toEqual([]);
});

it('shows a failed download', async () => {
  const device = await renderNewReport();
  device.services.fileSharer.downloadFile = () => Promise.reject(new Error('HTTP 500'));

  await tapControl('Share report');

  expect(await screen.findByText('Couldn’t create the report')).toBeOnTheScreen();
});

it('asks for a connection while offline', async () => {
  const device = await renderNewReport();
  await screen.findByLabelText('Visits, 1');

  await setConditions(device, { isAirplaneMode: true });

  expect(await screen.findByText('Connect to create a report.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share report' })).toBeDisabled();
});
