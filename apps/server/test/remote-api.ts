import { postJson } from '../dev/api-client';

/** The server that `spawnTestServer` started, in the shape that the factories take. */
export function connectToTestServer(fetch) {
  /** Calls a function of `features/users/{administration,secrets}`, without its `database` argument. */
  async function runAdministration(functionName, ...functionArguments) {
    const endpoint = { apiUrl: process.env.TEST_ADMINISTRATION_URL, fetch };
    const response = await postJson(endpoint, `/${functionName}`, functionArguments);
    if (!response.ok) throw new Error(`${functionName} failed: ${await response.text()}`);
    return (await response.json()).result;
  }

  return {
    apiUrl: process.env.TEST_API_URL,
    fetch,
    runAdministration,
    createUser: (account) => runAdministration('createUser', account),
  };
}
