import { randomUUID } from 'node:crypto';
import {
  buildAttendance,
  buildCheckOut,
  buildQuestion,
  buildResponse,
} from '@field-visit/domain/test';
import { assignVisit, createSignedInUser } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

const VISIT_COUNT = 14;
const STORE = {
  name: 'Supermercado Internacional Santa María la Ribera Plaza Insurgentes Norte',
  address: 'Prolongación Paseo de la Reforma 1236, local 48-B, Santa Fe, Cuajimalpa de Morelos',
};
const OPTIONS = ['End cap beside the main entrance, facing the checkouts', 'Refrigerated aisle'];
const TEMPLATE = {
  title: 'Quarterly promotional display and point-of-sale material compliance audit',
  questions: [
    buildQuestion({
      id: 'units',
      type: 'number',
      label: 'How many units of the promotional multipack were sold since your previous visit?',
      zeroSalesFlag: true,
    }),
    buildQuestion({ id: 'location', type: 'choice', label: 'Display location', options: OPTIONS }),
  ],
};

/** Long names everywhere, a full day of visits, and one finished visit with an alert. */
async function createFullDay() {
  const api = connectToApi();
  const supervisor = await createSignedInUser(api, {
    role: 'supervisor',
    fullName: 'Maximiliano Santisteban de la Concepción',
  });
  const promoter = await createSignedInUser(api, {
    supervisor: supervisor.username,
    fullName: 'María Guadalupe Villavicencio Echeverría de los Santos',
  });
  const { visit } = await assignVisit(
    { supervisor, promoter },
    { store: STORE, template: TEMPLATE, visit: { plannedTime: '07:00' } },
  );
  const laterVisits = Array.from({ length: VISIT_COUNT - 1 }, (_, index) => ({
    ...visit,
    id: randomUUID(),
    plannedTime: `${10 + index}:30`,
  }));
  await supervisor.saveRecords('visits', laterVisits);
  const fields = { visitId: visit.id };
  await promoter.saveRecords('attendances', [buildAttendance(fields), buildCheckOut(fields)]);
  const response = buildResponse({ visit, answers: { units: 0, location: OPTIONS[0] } });
  await promoter.saveRecords('survey_responses', [response]);
  return { supervisor, promoter };
}

defineScreens("long content of a promoter's screens", async (phone, capture) => {
  await phone.signIn((await createFullDay()).promoter);
  await phone.waitForText('Open next visit');
  await capture('long-today');
  for (const tab of ['Summary', 'Inbox', 'Profile']) {
    await phone.tapControl(new RegExp(`^${tab}`), 'tab');
    await capture(`long-${tab.toLowerCase()}`);
  }
  await phone.tapControl('Today', 'tab');
  await phone.tapControl('Open next visit');
  await capture('long-visit-before-check-in');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Check in');
  await capture('long-visit-in-progress');
  await phone.tapControl(/^Quarterly/);
  await capture('long-survey');
  await phone.tapControl('Back');
  await phone.tapControl(/^Sync queue/);
  await capture('long-sync-queue');
});

defineScreens("long content of a supervisor's screens", async (phone, capture) => {
  await phone.signIn((await createFullDay()).supervisor);
  await phone.tapControl('Team', 'tab');
  await phone.waitForText('Needs attention');
  await capture('long-team');
  await phone.tapControl('Review first alert');
  await phone.getByText('Display location').scrollIntoViewIfNeeded();
  await capture('long-review');
  await phone.tapControl('Back');
  await phone.tapControl(/^María Guadalupe/);
  await phone.waitForText('First entry');
  await capture('long-promoter-day');
  await phone.tapControl('Open plan');
  await phone.waitForText(/visits this week/);
  await capture('long-plan');
  await phone.tapControl('Library', 'tab');
  await phone.page.getByRole('searchbox').fill('internacional');
  await capture('long-stores');
});
