import { saveCheckIn } from '@/data/actions/attendances';
import { createDevice } from './create-device';
import { buildFix, openUserSession } from './open-user-session';
import { api, createPlannedVisit } from './server';

/**
 * A phone with a downloaded plan and a queued check-in and sample. Once it is set up,
 * `interceptRequest(url, init)` sees each request, and may answer in place of the server.
 */
export async function createCheckedInPhone(interceptRequest = () => undefined, overrides = {}) {
  const context = await createPlannedVisit(api, overrides);
  let isSetUp = false;
  const fetch = async (url, init) =>
    (isSetUp && (await interceptRequest(url, init))) || api.fetch(url, init);
  const device = createDevice({}, { fetch });
  const session = await openUserSession(device, context.promoter);
  await session.downloadPlan();
  await saveCheckIn(session.localStore, session.getDetail(context.visit), buildFix());
  isSetUp = true;
  return { ...context, device, session };
}

export function buildTextResponse(status, text) {
  return { status, headers: new Map(), text: async () => text };
}

export function buildJsonResponse(status, body) {
  return buildTextResponse(status, JSON.stringify(body));
}

export function listDeliveries(session) {
  return session.listEntries().map(({ delivery }) => delivery);
}

/** Lets the first request to `path` reach the server, and holds its response until `release`. */
export function createResponseGate(path) {
  const gate = {};
  const released = new Promise((resolve) => (gate.release = resolve));
  let reportHeld;
  gate.held = new Promise((resolve) => (reportHeld = resolve));
  gate.interceptRequest = async (url, init) => {
    if (!url.includes(path) || gate.isUsed) return undefined;
    gate.isUsed = true;
    const response = await api.fetch(url, init);
    reportHeld();
    await released;
    return response;
  };
  return gate;
}
