import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildEntry, ENTRY_CASES } from '../../test/access/entry-cases';
import { ANY_USER } from '../../test/access/outcomes';
import { ROUTE_CASES } from '../../test/access/route-cases';
import { createScenario } from '../../test/access/scenario';
import { readOutcome, sendEntry, sendRequest } from '../../test/access/send-request';
import { createSignedInUser, createTeam } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';
import { openSocket } from '../../test/sockets';
import { CAPTURE_TABLES, EDIT_HANDLERS } from '../features/sync/tables';
import { disableUser } from '../features/users/administration';

const SOCKET_ROUTE = 'GET /notifications/socket';

const registeredRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks and handler, from each GET route.
    for (const name of [method].flat())
      registeredRoutes.add(`${name.replace('HEAD', 'GET')} ${url}`);
  });
});

const api = setUpTestServer();
let callers;

beforeAll(async () => {
  const scenario = await createScenario(api);
  const disabledScenario = await createScenario(api);
  await disableUser(api.database, disabledScenario.promoter.username);
  await disableUser(api.database, disabledScenario.supervisor.username);
  const colleague = await createSignedInUser(api, { supervisor: scenario.supervisor.username });
  callers = {
    anonymous: [scenario, undefined],
    owner: [scenario, scenario.promoter],
    otherPromoter: [scenario, colleague],
    supervisor: [scenario, scenario.supervisor],
    otherSupervisor: [scenario, (await createTeam(api)).supervisor],
    disabledOwner: [disabledScenario, disabledScenario.promoter],
    disabledSupervisor: [disabledScenario, disabledScenario.supervisor],
  };
});

async function collectOutcomes(getOutcome) {
  const outcomes = {};
  for (const [name, [scenario, caller]] of Object.entries(callers)) {
    outcomes[name] = await getOutcome(scenario, caller);
  }
  return outcomes;
}

async function authenticateSocket(_scenario, caller) {
  const { socket } = await openSocket(api);
  socket.send(JSON.stringify({ accessToken: caller?.session.accessToken ?? 'unknown' }));
  socket.send(JSON.stringify({ type: 'ping' }));
  return Promise.race([
    once(socket, 'message').then(() => 'ok'),
    once(socket, 'close').then(([, reason]) => String(reason)),
  ]);
}

describe('access to routes', () => {
  it('has a case for every registered route', () => {
    expect(new Set([...Object.keys(ROUTE_CASES), SOCKET_ROUTE])).toEqual(registeredRoutes);
  });

  it.each(Object.entries(ROUTE_CASES))('%s', async (route, [expectedOutcomes, buildRequest]) => {
    const outcomes = await collectOutcomes(async (scenario, caller) =>
      readOutcome(await sendRequest(api, route, caller, buildRequest?.(scenario, caller))),
    );

    expect(outcomes).toEqual(expectedOutcomes);
  });

  it(SOCKET_ROUTE, async () => {
    expect(await collectOutcomes(authenticateSocket)).toEqual(ANY_USER);
  });
});

describe('access to /sync tables', () => {
  it('has a case for every table', () => {
    const captureNames = CAPTURE_TABLES.map(({ name }) => `upsert ${name}`);

    expect(new Set(Object.keys(ENTRY_CASES))).toEqual(
      new Set([...captureNames, ...EDIT_HANDLERS.keys()]),
    );
  });

  it.each(Object.entries(ENTRY_CASES))('%s', async (name, [expectedOutcomes, buildRecord]) => {
    const outcomes = await collectOutcomes((scenario, caller) =>
      sendEntry(api, caller, buildEntry(name, buildRecord(scenario))),
    );

    expect(outcomes).toEqual(expectedOutcomes);
  });
});
