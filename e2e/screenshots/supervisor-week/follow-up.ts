import { offsetCoordinates, toCalendarDate } from '@field-visit/domain';
import {
  buildAttendance,
  buildCheckOut,
  buildMissedVisitReport,
  buildResponse,
  STORE_COORDINATES,
} from '@field-visit/domain/test';
import { expect } from '@playwright/test';
import { getPlan } from '../../../apps/server/test/factories';
import { matchPrefix, openTab } from './controls';

const PRICES = [18, 'not_on_shelf', 29.9];

/** The promoter's side, through the API: one visit with zero sales, and one missed visit. */
export async function captureVisits({ promoter }) {
  const today = toCalendarDate(new Date());
  const { visits, templates } = await getPlan(promoter, today);
  const [visit, missedVisit] = ['08:30', '11:00'].map((time) =>
    visits.find(({ plannedTime }) => plannedTime === time),
  );
  const getTimestamp = (time) => new Date(`${today}T${time}`).toISOString();
  const fields = { visitId: visit.id, utcOffsetMinutes: -new Date().getTimezoneOffset() };
  await promoter.saveRecords('attendances', [
    buildAttendance({
      ...fields,
      ...offsetCoordinates(STORE_COORDINATES, 150, 390),
      at: getTimestamp('08:34'),
    }),
    buildCheckOut({ ...fields, at: getTimestamp('09:21') }),
  ]);
  const [setUp, units, price] = templates.find(({ version }) => version === 2).questions;
  const answers = {
    [setUp.id]: true,
    [units.id]: 0,
    [price.id]: Object.fromEntries(price.products.map(({ id }, index) => [id, PRICES[index]])),
  };
  await promoter.saveRecords('survey_responses', [
    buildResponse({ visit, answers, templateVersion: 2, submittedAt: getTimestamp('09:05') }),
  ]);
  await promoter.saveRecords('missed_visit_reports', [
    buildMissedVisitReport({ visit: missedVisit }),
  ]);
}

export async function reviewTeam(context) {
  const { phone, t, capture } = context;
  await phone.tapControl(t('notifications.dismiss'));
  await openTab(context, 'team');
  await phone.getByRole('button', matchPrefix(t('team.notVisited', { reason: '' }))).waitFor();
  await capture('team');
  await phone.tapControl(t('team.reviewFirstAlert'));
  await phone.waitForText(t('review.timeline'));
  await capture('review');
  await phone.getByText('Pomela Orange 1 L').scrollIntoViewIfNeeded();
  await capture('review-answers');
  await phone.tapControl(t('review.acknowledge', { count: 1 }));
  await phone.waitForText(t('review.acknowledged'));
  await phone.tapControl(t('common.back'));
  await phone.getByRole('button', /^Daniela Ortega, /).scrollIntoViewIfNeeded();
  await capture('team-promoters');
  await phone.tapControl(/^Daniela Ortega, /);
  await phone.waitForText(t('team.day.timeOnSite'));
  await capture('promoter-day');
  await phone.tapControl(t('common.back'));
}

async function shareReport({ phone, t }, formatTitle, fileTitle) {
  await phone.page.getByText(formatTitle).click();
  const download = phone.page.waitForEvent('download');
  await phone.tapControl(t('reports.share'));
  expect((await download).suggestedFilename()).toMatch(matchPrefix(fileTitle));
}

export async function shareReports(context) {
  const { phone, t, capture } = context;
  await phone.tapControl(matchPrefix(t('reports.title')));
  await phone.getByText(t('reports.trendNote')).scrollIntoViewIfNeeded();
  await capture('reports');
  await phone.tapControl(t('reports.create'));
  await phone.waitForText(t('reports.noVisitsTitle'));
  await capture('report-without-visits');
  await phone.tapControl(t('reports.thisWeek'), 'tab');
  await shareReport(context, t('reports.workbookTitle'), t('reports.workbookFileName'));
  await shareReport(context, t('reports.photosTitle'), t('reports.photosFileName'));
  await shareReport(context, t('reports.csvTitle'), t('reports.visits'));
  await phone.getByRole('tab', t('reports.alerts')).scrollIntoViewIfNeeded();
  await capture('report-formats');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('common.back'));
}
