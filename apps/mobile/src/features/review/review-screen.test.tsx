import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import {
  buildAttendance,
  buildCheckOut,
  buildMissedVisitReport,
  buildPosition,
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
} from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { renderReview } from '../../../test/pages/review-page';
import { renderSignedInApp, setConditions, tapControl } from '../../../test/render-app';
import { api, createPlannedVisit, createTeam, getReview } from '../../../test/server';

async function createAnsweredVisit(template, answers) {
  const context = await createPlannedVisit(api, { template });
  const response = buildResponse({ visit: context.visit, answers });
  await context.promoter.saveRecords('survey_responses', [response]);
  return context;
}

async function createAttendedVisit(checkInFields, checkOutFields) {
  const context = await createPlannedVisit(api);
  const fields = { visitId: context.visit.id, utcOffsetMinutes: -360 };
  await context.promoter.saveRecords('attendances', [
    buildAttendance({ ...fields, at: '2027-01-05T18:56:00Z', ...checkInFields }),
    buildCheckOut({ ...fields, at: '2027-01-05T19:50:00Z', ...checkOutFields }),
  ]);
  return context;
}

async function acknowledgeAlertOffline() {
  const questions = [buildQuestion({ id: 'units', type: 'number', zeroSalesFlag: true })];
  const context = await createAnsweredVisit({ questions }, { units: 0 });
  const { device } = await renderReview(context);
  await setConditions(device, { isAirplaneMode: true });
  await tapControl('Acknowledge alert');
  return { ...context, device };
}

it("shows the timeline on the promoter's clock", async () => {
  await renderReview(await createAttendedVisit());

  expect(screen.getByLabelText('12:56, Checked in, Inside area')).toBeOnTheScreen();
});

it('shows the time on site', async () => {
  await renderReview(await createAttendedVisit());

  expect(screen.getByText('54 min on site')).toBeOnTheScreen();
});

it.each([
  [{ isMockLocation: true }, /At the 13:50 check-out, the phone reported that an app supplied/],
  [buildPosition(300_040), /check-out was 300 km from the position recorded 54 min earlier/],
  [{ isClockAdjusted: true, clockOffsetMs: -1_500_000 }, /clock was 25 min behind/],
  [{ lat: null, lng: null, accuracyM: null }, /could not find its location at the 13:50/],
  [{ isBackdated: true }, /shows the last activity on site, at 13:50/],
])('explains a check-out with %o', async (fields, sentence) => {
  await renderReview(await createAttendedVisit({}, fields));

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

it('labels an answer from its own template version', async () => {
  const context = await createAnsweredVisit({}, { price: 29.9 });
  const questions = [buildQuestion({ label: 'Shelf price' })];
  const [{ updatedAt }] = (await getReview(context.supervisor, context.visit)).templates;
  const record = { ...context.template, questions };
  await context.supervisor.sendEntries([
    { table: 'survey_templates', record, baseUpdatedAt: updatedAt },
  ]);

  await renderReview(context);

  expect((await getReview(context.supervisor, context.visit)).templates).toHaveLength(2);
  expect(screen.getByLabelText('Promo price, $29.90')).toBeOnTheScreen();
});

it('omits a hidden question', async () => {
  const questions = [
    buildQuestion({ id: 'isSetUp', type: 'yesno', label: 'Set up?' }),
    buildQuestion({ condition: { questionId: 'isSetUp', answer: true } }),
  ];

  await renderReview(await createAnsweredVisit({ questions }, { isSetUp: false }));

  expect(screen.getByLabelText('Set up?, No')).toBeOnTheScreen();
  expect(screen.queryByText('Promo price')).toBeNull();
});

it("shows a product's change since the previous visit", async () => {
  const product = buildQuestionProduct({ name: 'Lime 1 L' });
  const questions = [buildQuestion({ products: [product] })];
  const context = await createAnsweredVisit({ questions }, { price: { [product.id]: 20 } });
  const planDate = addCalendarDays(context.visit.planDate, 1);
  const visit = { ...context.visit, id: randomUUID(), planDate };
  await context.supervisor.saveRecords('visits', [visit]);
  const response = buildResponse({ visit, answers: { price: { [product.id]: 21.1 } } });
  await context.promoter.saveRecords('survey_responses', [response]);

  await renderReview({ ...context, visit });

  expect(screen.getByLabelText('Lime 1 L, $21.10, +$1.10')).toBeOnTheScreen();
});

it("shows a web survey's nested answers", async () => {
  const template = { kind: 'web', webUrl: 'https://surveys.example/promo', questions: [] };

  await renderReview(await createAnsweredVisit(template, { display: { facings: 6 } }));

  expect(screen.getByLabelText('display › facings, 6')).toBeOnTheScreen();
});

it("shows a web survey's data URL as an image", async () => {
  const template = { kind: 'web', webUrl: 'https://surveys.example/promo', questions: [] };
  const uri = 'data:image/png;base64,iVBORw0KGgo=';

  await renderReview(await createAnsweredVisit(template, { shelf: uri }));

  expect(screen.getByLabelText('shelf')).toHaveProp('source', [{ uri }]);
});

it('shows a photo that has not arrived as pending', async () => {
  const questions = [buildQuestion({ id: 'shelf', type: 'photo' })];

  await renderReview(await createAnsweredVisit({ questions }, { shelf: [randomUUID()] }));

  expect(screen.getByLabelText(/^Photo pending/)).toBeOnTheScreen();
});

it('shows a photo that the promoter deleted as removed', async () => {
  const id = randomUUID();
  const questions = [buildQuestion({ id: 'shelf', type: 'photo' })];
  const context = await createAnsweredVisit({ questions }, { shelf: [id] });
  const record = { id, visitId: context.visit.id };
  await context.promoter.sendEntries([{ table: 'media_items', op: 'delete', record }]);

  await renderReview(context);

  expect(screen.getByLabelText('The promoter removed this photo.')).toBeOnTheScreen();
});

it('shows the note of a visit that could not be made', async () => {
  const context = await createPlannedVisit(api);
  const report = buildMissedVisitReport({ visit: context.visit, note: 'Inventory day' });
  await context.promoter.saveRecords('missed_visit_reports', [report]);

  await renderReview(context);

  expect(screen.getByText('Inventory day')).toBeOnTheScreen();
});

it('shows an alert that is acknowledged offline as acknowledged', async () => {
  await acknowledgeAlertOffline();

  expect(await screen.findByText('Zero sales acknowledged')).toBeOnTheScreen();
});

it('sends an offline acknowledgement on reconnection', async () => {
  const { supervisor, visit, device } = await acknowledgeAlertOffline();

  await setConditions(device, { isAirplaneMode: false });

  await waitFor(async () => {
    const { alerts } = await getReview(supervisor, visit);
    expect(alerts).toMatchObject([{ acknowledgedBy: supervisor.id }]);
  });
});

it("says that another team's visit is not available", async () => {
  const { visit } = await createPlannedVisit(api);

  await renderSignedInApp((await createTeam(api)).supervisor, `/reviews/${visit.id}`);

  expect(await screen.findByText('This visit is no longer available')).toBeOnTheScreen();
});
