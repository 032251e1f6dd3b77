import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createDevice } from '../create-device';
import { openUserSession } from '../open-user-session';
import { keepPhoto, renderOpenVisit } from '../pages/visit-page';
import { renderApp, tapControl, typeInto } from '../render-app';
import { api, createPlannedVisit } from '../server';

/** A cold start with a stored plan, on a network that accepts requests and never answers. */
async function renderWithUnresponsiveNetwork(getPath) {
  const context = await createPlannedVisit(api, { visit: { requiredTemplateIds: [] } });
  let isResponsive = true;
  const fetch = (url, init) => (isResponsive ? api.fetch(url, init) : new Promise(() => undefined));
  const device = createDevice({}, { fetch, openSocket: () => ({ close: () => undefined }) });
  await (await openUserSession(device, context.promoter)).downloadPlan();
  isResponsive = false;
  renderApp(device, getPath(context.visit));
  return context;
}

async function checkInWithUnresponsiveNetwork() {
  await renderWithUnresponsiveNetwork((visit) => `/visits/${visit.id}`);
  await tapControl('Check in');
}

describe('with a network that never answers', () => {
  it('a cold start shows Today', async () => {
    const { store } = await renderWithUnresponsiveNetwork(() => '/');

    expect((await screen.findAllByText(store.name))[0]).toBeOnTheScreen();
  });

  it('a check-in completes', async () => {
    await checkInWithUnresponsiveNetwork();

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('a survey is submitted', async () => {
    await checkInWithUnresponsiveNetwork();
    await tapControl(/^Display check/);
    await typeInto('Promo price', '12,50');

    await tapControl('Submit');

    expect(
      await screen.findByRole('button', { name: /^Display check.*Submitted/ }),
    ).toBeOnTheScreen();
  });

  it('a photo is kept', async () => {
    await checkInWithUnresponsiveNetwork();

    await keepPhoto();

    expect(await screen.findByRole('button', { name: /^Photo taken at/ })).toBeOnTheScreen();
  });

  it('a check-out completes', async () => {
    await checkInWithUnresponsiveNetwork();

    await tapControl('Check out');

    expect(await screen.findByRole('button', { name: 'Re-enter visit' })).toBeOnTheScreen();
  });
});

describe('a timer tick', () => {
  afterEach(() => jest.restoreAllMocks());

  it('re-renders the timer only', async () => {
    const startInterval = jest.spyOn(globalThis, 'setInterval');
    const { device } = await renderOpenVisit();
    const ticks = startInterval.mock.calls.filter(([, intervalMs]) => intervalMs === 1000);
    const renderText = jest.spyOn(Text.prototype, 'render');
    device.advanceClock(5 * 60_000);

    act(() => ticks.forEach(([tick]) => tick()));

    const renderedTexts = renderText.mock.contexts.map(({ props }) => props.children);
    expect(renderedTexts.join(' ')).toMatch(/^5 min \d+ s$/);
  });
});
