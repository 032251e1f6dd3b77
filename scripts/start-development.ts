import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { createDevelopmentDatabase } from '../apps/server/dev/databases';
import { DEMO_PASSWORD, DEMO_PROMOTER, DEMO_SUPERVISOR } from '../apps/server/dev/demo/accounts';
import { exitWithError } from '../apps/server/src/exit-with-error';

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

// Offline mode skips Expo's account and version checks, which need internet access.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

await createDevelopmentDatabase().catch(exitWithError);

const lanAddress = getLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORT}`;

console.log(`
Field Visit is starting.

  Preview     http://localhost:${PREVIEW_PORT}
  Phone       Open the development build (docs/phone-builds.md) on this network,
              and enter http://${lanAddress}:${METRO_PORT}
  API         ${phoneApiUrl}

  Promoter    ${DEMO_PROMOTER.username}
  Supervisor  ${DEMO_SUPERVISOR.username}
  Password    ${DEMO_PASSWORD}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false apps/server/dev/main.ts',
      env: { PORT },
    },
    {
      name: 'phone',
      command: `expo start apps/mobile --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      command: `expo start apps/preview --web --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${PORT}` },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);
await result.catch(() => (process.exitCode = 1));
