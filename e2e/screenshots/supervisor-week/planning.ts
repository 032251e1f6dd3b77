import { matchPrefix, openTab, selectOption, waitUntilSheetCloses } from './controls';

const PLANNED_TIMES = {
  'Bodega Faro Narvarte': '830',
  'Alba Lindavista': '11',
  'Súper Nopal Anzures': '1300',
  'Colibrí Del Valle': '1500',
};

async function addStores({ phone, t }, storeNames) {
  await phone.tapControl(t('assignments.addStore'));
  for (const name of storeNames) await phone.tapControl(matchPrefix(name), 'checkbox');
  await phone.tapControl(t('assignments.doneWithCount', { count: storeNames.length }));
  await waitUntilSheetCloses(phone);
}

export async function assignVisits(context) {
  const { phone, t, capture } = context;
  await openTab(context, 'plan');
  await phone.waitForText(t('assignments.emptyWeekTitle'));
  await capture('plan-empty');
  await phone.tapControl(t('assignments.newAssignment'));
  await capture('assignment');
  await addStores(context, Object.keys(PLANNED_TIMES));
  for (const [store, time] of Object.entries(PLANNED_TIMES)) {
    await phone.fillField(t('assignments.timeAt', { store }), time);
  }
  await phone.tapControl(/^Display check/, 'checkbox');
  await capture('assignment-stores');
  await phone.tapControl(t('assignments.assignCount', { count: 4 }));
  await phone.waitForText(t('assignments.weekVisitCount', { count: 4 }));
  await capture('plan');
}

export async function startRoute(context) {
  const { phone, t, capture } = context;
  await phone.tapControl(t('assignments.routes.title'));
  await phone.waitForText(t('assignments.routes.emptyTitle'));
  await capture('routes-empty');
  await phone.tapControl(t('assignments.routes.new'));
  const interval = t('assignments.repeat.interval', { count: 2 });
  await selectOption(phone, t('assignments.repeat.intervalLabel'), interval);
  await capture('route-new');
  await phone.tapControl(matchPrefix(t('assignments.repeat.startDate')));
  await phone.tapControl(t('common.nextMonth'));
  await capture('route-start-date');
  await phone.page.getByRole('dialog').getByText('15', { exact: true }).click();
  await waitUntilSheetCloses(phone);
  await addStores(context, ['Alba Lindavista']);
  await phone.tapControl(t('assignments.repeat.start', { count: 1 }));
  await phone.tapControl(t('assignments.routes.title'));
  await phone.waitForText(interval);
  await capture('routes');
  await phone.tapControl(new RegExp(interval));
  await phone.tapControl(t('assignments.routes.end'));
  await capture('route-end');
  await phone.tapControl(t('assignments.routes.keep'));
  await waitUntilSheetCloses(phone);
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('common.back'));
}

export async function changeVisits(context) {
  const { phone, t, capture } = context;
  await openTab(context, 'team');
  await phone.tapControl(/^Daniela Ortega, /);
  await phone.tapControl(t('team.day.openPlan'));
  await phone.tapControl(/^13:00, Súper Nopal/);
  await phone.tapControl(t('assignments.visit.edit'));
  await selectOption(phone, t('assignments.promoter'), 'Iván Robles');
  await capture('visit-reassignment');
  await phone.tapControl(t('assignments.visit.reassign'));
  await phone.tapControl(/^15:00, Colibrí/);
  await phone.tapControl(t('assignments.visit.cancel'));
  await phone.waitForText(t('assignments.visit.cancelTitle'));
  await capture('visit-cancellation');
  await phone.tapControl(t('assignments.visit.cancel'));
  await waitUntilSheetCloses(phone);
  await capture('plan-changed');
}

export async function coverAbsence({ phone, t, capture }) {
  await selectOption(phone, t('assignments.promoter'), 'Iván Robles');
  await phone.tapControl(t('assignments.absence.title'));
  const buttonName = t('assignments.absence.moveCount', { count: 1 });
  await phone.tapControl(buttonName);
  await capture('absence-without-substitute');
  await selectOption(phone, t('assignments.absence.substitute'), 'Daniela Ortega');
  await phone.tapControl(buttonName);
  await phone.waitForText(t('assignments.weekVisitCount', { count: 0 }));
}
