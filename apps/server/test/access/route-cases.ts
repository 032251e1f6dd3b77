import { REPORT_MIME_TYPES } from '@field-visit/domain';
import { TEST_PASSWORD } from '../factories';
import { STORE_HEADER } from '../imports';
import { buildMediaFields } from '../media';
import {
  ANY_SUPERVISOR,
  ANY_USER,
  ANYONE,
  buildOutcomes,
  OWNER,
  OWNER_AND_SUPERVISOR,
  TEAM_SUPERVISOR,
} from './outcomes';

const buildDate = ({ visit }) => ({ date: visit.planDate });
const buildRange = ({ visit }) => ({ startDate: visit.planDate, endDate: visit.planDate });
const buildPhotoRequest = ({ photo }) => ({ params: { id: photo.id } });
const buildImportRequest = () => ({
  params: { kind: 'stores' },
  fields: { options: { mapping: { name: 1 } } },
  file: `${STORE_HEADER}\nA1,Bodega Faro,Av. Cuauhtémoc 868,19.39,-99.15`,
});

function buildReportCase(buildPeriod) {
  const buildRequest = (scenario) => {
    const filter = { promoterId: scenario.promoter.id, chain: scenario.store.chain };
    return { query: { ...buildPeriod(scenario), ...filter, language: 'es' } };
  };
  return [TEAM_SUPERVISOR, buildRequest];
}

/** By route: who may call it, and a function from a scenario and a caller to a valid request. */
export const ROUTE_CASES = {
  'GET /health': [ANYONE],
  'OPTIONS *': [
    ANYONE,
    () => ({ headers: { origin: 'http://localhost', 'access-control-request-method': 'GET' } }),
  ],
  'POST /auth/login': [
    { ...ANY_USER, anonymous: 'invalid_credentials' },
    (_scenario, caller) => ({
      json: { username: caller?.username ?? 'unknown', password: TEST_PASSWORD },
    }),
  ],
  'POST /auth/refresh': [
    { ...ANY_USER, disabledOwner: 'unauthorized', disabledSupervisor: 'unauthorized' },
    (_scenario, caller) => ({ json: { refreshToken: caller?.session.refreshToken ?? 'unknown' } }),
  ],
  'POST /auth/logout': [ANYONE, () => ({ json: { refreshToken: 'unknown' } })],
  'POST /auth/password': [
    ANY_USER,
    () => ({ json: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } }),
  ],
  'POST /sync': [
    ANY_USER,
    ({ sample }) => {
      const entry = { id: 'entry', table: 'permanence_samples', op: 'upsert', record: sample };
      return { json: { sentAt: sample.at, deviceId: 'phone', entries: [entry] } };
    },
  ],
  'GET /notifications': [ANY_USER],
  'GET /plan': [ANY_USER, (scenario) => ({ query: buildRange(scenario) })],
  'GET /visits': [
    buildOutcomes('ok', 'forbidden', 'ok', 'forbidden'),
    (scenario) => ({ query: { promoterId: scenario.promoter.id, ...buildRange(scenario) } }),
  ],
  'GET /visits/:id': [OWNER_AND_SUPERVISOR, ({ visit }) => ({ params: { id: visit.id } })],
  'POST /visits/:visitId/media': [
    OWNER,
    ({ visit, response, jpeg }) => ({
      params: { visitId: visit.id },
      fields: buildMediaFields({ responseId: response.id, questionId: 'shelf', durationS: 0 }),
      file: jpeg,
    }),
  ],
  'GET /media/:id': [OWNER_AND_SUPERVISOR, buildPhotoRequest],
  'GET /media/:id/thumbnail': [OWNER_AND_SUPERVISOR, buildPhotoRequest],
  'GET /visits/:visitId/previous-photos/:mediaId': [
    OWNER_AND_SUPERVISOR,
    ({ visit, previousPhoto }) => ({ params: { visitId: visit.id, mediaId: previousPhoto.id } }),
  ],
  'GET /recurring-assignments': [
    TEAM_SUPERVISOR,
    ({ promoter }) => ({ query: { promoterId: promoter.id } }),
  ],
  'GET /stores': [ANY_SUPERVISOR],
  'DELETE /stores/:id': [ANY_SUPERVISOR, ({ unusedStore }) => ({ params: { id: unusedStore.id } })],
  'GET /products': [ANY_SUPERVISOR],
  'GET /survey-templates': [ANY_SUPERVISOR],
  'POST /imports/:kind/preview': [ANY_SUPERVISOR, buildImportRequest],
  'POST /imports/:kind': [ANY_SUPERVISOR, buildImportRequest],
  'GET /team': [ANY_SUPERVISOR],
  'GET /team/coverage': [ANY_SUPERVISOR, (scenario) => ({ query: buildDate(scenario) })],
  'GET /team/:id/day': [
    TEAM_SUPERVISOR,
    (scenario) => ({ params: { id: scenario.promoter.id }, query: buildDate(scenario) }),
  ],
  'GET /reports/overview': buildReportCase(buildDate),
  'GET /reports/summary': buildReportCase(buildRange),
  ...Object.fromEntries(
    Object.keys(REPORT_MIME_TYPES).map((file) => [
      `GET /reports/${file}`,
      buildReportCase(buildRange),
    ]),
  ),
  'GET /alerts': [ANY_SUPERVISOR, (scenario) => ({ query: buildDate(scenario) })],
};
