import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../src/config';
import { createDatabase } from '../src/database/connection';
import { exitWithError } from '../src/exit-with-error';
import { startServer } from '../src/start-server';
import { getDevelopmentDatabaseUrl } from './databases';
import { seedDemoData } from './demo/seed';
import { SAMPLE_SURVEY_PORT, startSampleSurveyServer } from './sample-survey/server';

const config = readConfig({
  // Sessions outlive a changed secret, because refresh tokens do not depend on it.
  JWT_SECRET: randomBytes(32).toString('hex'),
  MEDIA_DIRECTORY: fileURLToPath(new URL('../../../.data/media', import.meta.url)),
  // A phone on the same network must reach the API.
  HOST: '0.0.0.0',
  CURRENCY: 'MXN',
  ...process.env,
  DATABASE_URL: getDevelopmentDatabaseUrl(),
});

await startServer(config, { level: 'warn' }).catch(exitWithError);
await startSampleSurveyServer(SAMPLE_SURVEY_PORT).catch((error: unknown) =>
  console.warn(`The sample web survey is not served. Set SAMPLE_SURVEY_PORT. ${String(error)}`),
);

const database = createDatabase(config.databaseUrl);
try {
  await seedDemoData(database, { apiUrl: `http://127.0.0.1:${config.port}`, fetch });
  console.log(`The API is listening on port ${config.port}, with demo data up to date.`);
} catch (error) {
  // For example, a demo account's password was changed in the app.
  console.warn(`The API is listening, but the demo data was not extended. ${String(error)}`);
} finally {
  await database.destroy();
}
