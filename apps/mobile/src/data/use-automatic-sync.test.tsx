import { setTimeout } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { createDevice } from '../../test/create-device';
import { renderSignedInApp } from '../../test/render-app';
import { api, createPlannedVisit } from '../../test/server';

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
