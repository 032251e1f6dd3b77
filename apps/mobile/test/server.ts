import { connectToTestServer } from '../../server/test/remote-api';

export * from '../../server/test/factories';

/** The real server, started once for the whole run. */
export const api = connectToTestServer(globalThis.nodeGlobals.fetch);
