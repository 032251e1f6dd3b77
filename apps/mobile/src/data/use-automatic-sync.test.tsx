import { setTimeout } from 'node:timers/promises';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../../test/create-device';
import { renderSignedInApp, setAppState } from '../../test/render-app';
import { api, createPlannedVisit } from '../../test/server';
import { SCHEDULED_REFRESH_DELAY_MS } from './snapshot-refresher';

const MAX_EXPECTED_REQUEST_COUNT = 6;

it('does not refresh in a loop while one download fails and another succeeds', async () => {
  const { promoter, store } = await createPlannedVisit(api);
  let failureCount = 0;
  function fetch(url, init) {
    if (!url.endsWith('/notifications')) return api.fetch(url, init);
    failureCount += 1;
    return Promise.reject(new TypeError('The connection was reset'));
  }
  await renderSignedInApp(promoter, '/', createDevice({}, { fetch }));
  await screen.findAllByText(store.name);

  await act(() => setTimeout(2000));

  expect(failureCount).toBeLessThanOrEqual(MAX_EXPECTED_REQUEST_COUNT);
});

describe('returning to the foreground', () => {
  /** The paths that are requested between the return and the end of the scheduled refresh. */
  async function listRequestedPaths(hostOverrides) {
    const { promoter, store } = await createPlannedVisit(api);
    const fetch = jest.fn(api.fetch);
    const device = createDevice({}, { fetch, ...hostOverrides });
    const { runtime } = await renderSignedInApp(promoter, '/', device);
    await screen.findAllByText(store.name);
    await setAppState('background');
    const { queryClient } = await runtime.getUserRuntime(promoter.id);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fetch.mockClear();

    await setAppState('active');
    await act(() => setTimeout(SCHEDULED_REFRESH_DELAY_MS + 500));

    return fetch.mock.calls.map(([url]) => new URL(url).pathname).sort();
  }

  it('downloads the plan and the notifications once', async () => {
    expect(await listRequestedPaths()).toEqual(['/notifications', '/plan']);
  });

  it('downloads them even if the socket never connects', async () => {
    const openSocket = () => ({ close: () => undefined });

    expect(await listRequestedPaths({ openSocket })).toEqual(['/notifications', '/plan']);
  });
});
