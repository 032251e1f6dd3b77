import { createPlannedVisit } from '../../apps/server/test/factories';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

/** `tabs` lead to the screen, whose data comes from `path`. */
const SCREENS = [
  { name: 'notifications', role: 'promoter', tabs: ['Inbox'], path: /^\/notifications$/ },
  { name: 'summary', role: 'promoter', tabs: ['Summary'], path: /^\/plan$/ },
  { name: 'stores', role: 'supervisor', tabs: ['Library'], path: /^\/stores$/ },
  {
    name: 'templates',
    role: 'supervisor',
    tabs: ['Library', 'Surveys'],
    path: /^\/survey-templates$/,
  },
  { name: 'products', role: 'supervisor', tabs: ['Library', 'Products'], path: /^\/products$/ },
  { name: 'plan', role: 'supervisor', tabs: ['Plan'], path: /^\/team$/ },
];

/** Starts on a screen whose `requests` are held. */
async function captureStates(phone, capture, name, requests) {
  await phone.getByRole('progressbar', /^Loading/).waitFor();
  await capture(`${name}-loading`);
  await requests.failRequests();
  await phone.waitForText('The server had a problem.');
  await capture(`${name}-error`);
  await requests.stopHolding();
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Try again');
  await phone.waitForText('The server could not be reached.');
  await capture(`${name}-offline-unloaded`);
  await phone.setConditions({ isAirplaneMode: false });
  await phone.getByRole('button', 'Try again').waitFor({ state: 'hidden' });
  await phone.getByRole('progressbar', /^Loading/).waitFor({ state: 'hidden' });
  await phone.setConditions({ isAirplaneMode: true });
  await capture(`${name}-offline-loaded`);
}

for (const { name, role, tabs, path } of SCREENS) {
  defineScreens(`loading states of ${name}`, async (phone, capture) => {
    const users = await createPlannedVisit(connectToApi());
    const requests = await holdRequests(phone, path);
    await phone.signIn(users[role]);
    for (const tab of tabs) await phone.tapControl(new RegExp(`^${tab}`), 'tab');
    await captureStates(phone, capture, name, requests);
  });
}

async function openPromoterDay(phone) {
  await phone.signIn((await createPlannedVisit(connectToApi())).supervisor);
  await phone.tapControl('Team', 'tab');
  await phone.tapControl(/^Daniela Ortega, /);
}

defineScreens("loading states of a promoter's day", async (phone, capture) => {
  const requests = await holdRequests(phone, /^\/team\/.+\/day$/);
  await openPromoterDay(phone);
  await captureStates(phone, capture, 'promoter-day', requests);
});

defineScreens('loading states of a review', async (phone, capture) => {
  const requests = await holdRequests(phone, /^\/visits\/[^/]+$/);
  await openPromoterDay(phone);
  await phone.tapControl(/^11:00, Bodega/);
  await captureStates(phone, capture, 'review', requests);
});
