import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addCalendarDays, offsetCoordinates } from '@field-visit/domain';
import {
  buildAttendance,
  buildCheckOut,
  buildMissedVisitReport,
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
  STORE_COORDINATES,
} from '@field-visit/domain/test';
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from '../../apps/server/dev/demo/accounts';
import { assignVisit, createSignedInUser, createTeam } from '../../apps/server/test/factories';
import { buildMediaFields } from '../../apps/server/test/media';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

const PRODUCTS = ['Pomela Orange 1 L', 'Pomela Lime 1 L', 'Pomela Sparkling Grapefruit 600 ml'].map(
  (name) => buildQuestionProduct({ name }),
);

const QUESTIONS = [
  buildQuestion({ id: 'isSetUp', type: 'yesno', label: 'Is the display set up?' }),
  buildQuestion({ id: 'units', type: 'number', label: 'Units sold', zeroSalesFlag: true }),
  buildQuestion({ label: 'Shelf price', products: PRODUCTS }),
  buildQuestion({ id: 'shelf', type: 'photo', label: 'Photo of the display', required: false }),
];

function buildAnswers(units, prices, shelf) {
  const price = Object.fromEntries(PRODUCTS.map(({ id }, index) => [id, prices[index]]));
  return { isSetUp: true, units, price, shelf };
}

/** A visit with an alert, three flags, a pending photo and a previous visit, and a missed one. */
async function createDayWithExceptions() {
  const team = await createTeam(connectToApi());
  const { supervisor, promoter } = team;
  const { visit } = await assignVisit(team, {
    store: { name: 'Colibrí Del Valle' },
    template: { questions: QUESTIONS },
  });
  const earlierVisit = {
    ...visit,
    id: randomUUID(),
    planDate: addCalendarDays(visit.planDate, -7),
  };
  const missedVisit = { ...visit, id: randomUUID(), plannedTime: '15:00' };
  await supervisor.saveRecords('visits', [earlierVisit, missedVisit]);

  const getTimestamp = (time) => new Date(`${visit.planDate}T${time}`).toISOString();
  const fields = { visitId: visit.id, utcOffsetMinutes: -new Date().getTimezoneOffset() };
  await promoter.saveRecords('attendances', [
    buildAttendance({
      ...fields,
      ...offsetCoordinates(STORE_COORDINATES, -190, -375),
      at: getTimestamp('12:56'),
    }),
    buildCheckOut({
      ...fields,
      ...offsetCoordinates(STORE_COORDINATES, -60, 40),
      at: getTimestamp('13:50'),
      isMockLocation: true,
    }),
  ]);
  const photo = buildMediaFields({ capturedAt: getTimestamp('13:30') });
  const bytes = Buffer.concat([await readFile('demo-assets/shelf-1.jpg'), Buffer.from(photo.id)]);
  await promoter.uploadMedia(visit.id, photo, bytes);
  await promoter.uploadMedia(earlierVisit.id, buildMediaFields(), bytes);
  await promoter.saveRecords('survey_responses', [
    buildResponse({ visit: earlierVisit, answers: buildAnswers(9, [28.5, 24, 18], []) }),
    buildResponse({
      visit,
      answers: buildAnswers(0, [29.9, 24, 'not_on_shelf'], [photo.id, randomUUID()]),
      submittedAt: getTimestamp('13:36'),
    }),
  ]);
  const note = 'Closed for inventory until Thursday.';
  await promoter.saveRecords('missed_visit_reports', [
    buildMissedVisitReport({ visit: missedVisit, note }),
  ]);
  return team;
}

async function openTeam(phone, supervisor) {
  await phone.signIn(supervisor);
  await phone.tapControl(/^Team/, 'tab');
}

defineScreens('team dashboard', async (phone, capture) => {
  await openTeam(phone, { ...DEMO_SUPERVISOR, password: DEMO_PASSWORD });
  await phone.waitForText('Needs attention');
  await capture('team');
  await phone.getByRole('button', /^Ximena Mora, /).scrollIntoViewIfNeeded();
  await capture('team-promoters');
  await phone.tapControl(/^Ximena Mora, /);
  await phone.waitForText('First entry');
  await capture('promoter-day');
});

defineScreens('loading states of the team', async (phone, capture) => {
  const supervisor = await createSignedInUser(connectToApi(), { role: 'supervisor' });
  const requests = await holdRequests(phone, /^\/team\/coverage$/);
  await openTeam(phone, supervisor);
  await capture('team-loading');
  await requests.failRequests();
  await phone.waitForText('Couldn’t load your team');
  await capture('team-error');
  await requests.stopHolding();
  await phone.tapControl('Try again');
  await phone.waitForText('No promoters yet');
  await capture('team-empty');
});

defineScreens('visit review', async (phone, capture) => {
  await openTeam(phone, (await createDayWithExceptions()).supervisor);
  await phone.tapControl('Review first alert');
  await phone.waitForText('Timeline');
  await capture('review');
  await phone.getByRole('button', /^Photo taken/).scrollIntoViewIfNeeded();
  await capture('review-answers');
  await phone.tapControl(/^Photo taken/);
  await capture('review-photo');
  await phone.page.mouse.dblclick(100, 300, { delay: 40 });
  await capture('review-photo-zoomed');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.waitForText('You are offline');
  await capture('team-offline');
  await phone.setConditions({ isAirplaneMode: false });
  await phone.tapControl(/^Not visited/);
  await phone.waitForText('Timeline');
  await capture('review-not-visited');
});
