import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildEntry, ENTRY_CASES } from '../../test/access/entry-cases';
import { ROUTE_CASES } from '../../test/access/route-cases';
import { buildAnswers, createScenario } from '../../test/access/scenario';
import { readOutcome, sendEntry, sendRequest } from '../../test/access/send-request';
import { getReview } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';

const api = setUpTestServer();
let ownTeam;
let otherTeam;

beforeAll(async () => {
  ownTeam = await createScenario(api);
  otherTeam = await createScenario(api);
});

/** A record that is valid for the caller's team, except for `fields`. */
function sendOwnRecord(role, entryName, fields) {
  const [, buildRecord] = ENTRY_CASES[entryName];
  const record = { ...buildRecord(ownTeam), ...fields };
  return sendEntry(api, ownTeam[role], buildEntry(entryName, record));
}

async function downloadOtherPhoto() {
  return (await otherTeam.promoter.request(`/media/${otherTeam.photo.id}`)).arrayBuffer();
}

describe("reusing the id of another team's record", () => {
  it.each([
    ['promoter', 'upsert attendances', 'attendance'],
    ['promoter', 'upsert permanence_samples', 'sample'],
    ['promoter', 'upsert survey_responses', 'response'],
    ['promoter', 'upsert missed_visit_reports', 'missedVisitReport'],
    ['promoter', 'delete media_items', 'photo'],
    ['supervisor', 'upsert visits', 'visit'],
    ['supervisor', 'upsert recurring_assignments', 'assignment'],
  ])(
    'is refused for a %s who sends %s, and changes nothing',
    async (role, entryName, recordName) => {
      const expectedReview = await getReview(otherTeam.supervisor, otherTeam.visit);

      const outcome = await sendOwnRecord(role, entryName, { id: otherTeam[recordName].id });

      expect(outcome).toBe('forbidden');
      expect(await getReview(otherTeam.supervisor, otherTeam.visit)).toEqual(expectedReview);
    },
  );

  it('is refused for an unplanned visit', async () => {
    const fields = { id: otherTeam.visit.id, isUnplanned: true };

    expect(await sendOwnRecord('promoter', 'upsert visits', fields)).toBe('forbidden');
  });

  it('is refused for an upload, and keeps the stored file', async () => {
    const expectedBytes = await downloadOtherPhoto();
    const { promoter, visit } = ownTeam;

    const response = await promoter.uploadMedia(
      visit.id,
      otherTeam.photo,
      Buffer.from(expectedBytes),
    );

    expect(await readOutcome(response)).toBe('forbidden');
    expect(Buffer.from(await downloadOtherPhoto())).toEqual(Buffer.from(expectedBytes));
  });
});

describe('a reference to another team', () => {
  it.each([
    ['supervisor', 'upsert visits', 'replacesVisitId', 'visit'],
    ['supervisor', 'upsert absences', 'substituteId', 'promoter'],
  ])('is refused for a %s who sends %s with %s', async (role, entryName, field, recordName) => {
    const outcome = await sendOwnRecord(role, entryName, { [field]: otherTeam[recordName].id });

    expect(outcome).toBe('forbidden');
  });

  it('is refused as the store of an unplanned visit', async () => {
    const fields = { storeId: otherTeam.store.id, isUnplanned: true };

    expect(await sendOwnRecord('promoter', 'upsert visits', fields)).toBe('forbidden');
  });
});

describe.each(['promoter', 'supervisor'])('what a %s reads', (role) => {
  const readRoutes = Object.keys(ROUTE_CASES).filter((route) => route.startsWith('GET'));

  it.each(readRoutes)("%s omits another team's promoter and visit", async (route) => {
    const [, buildRequest] = ROUTE_CASES[route];

    const response = await sendRequest(api, route, ownTeam[role], buildRequest?.(ownTeam));

    expect(await response.text()).not.toMatch(
      new RegExp(`${otherTeam.promoter.id}|${otherTeam.visit.id}`),
    );
  });
});

describe('a report without a promoterId', () => {
  it("holds only the caller's team", async () => {
    const { planDate } = ownTeam.visit;
    const path = `/reports/visits.csv?startDate=${planDate}&endDate=${planDate}`;

    const csv = await (await ownTeam.supervisor.request(path)).text();

    expect(csv).toContain(ownTeam.visit.id);
    expect(csv).not.toContain(otherTeam.visit.id);
  });
});

describe("another team's previous photo", () => {
  let followingVisit;

  beforeAll(async () => {
    const planDate = addCalendarDays(otherTeam.visit.planDate, 1);
    followingVisit = {
      ...otherTeam.visit,
      id: randomUUID(),
      promoterId: ownTeam.promoter.id,
      planDate,
    };
    await ownTeam.supervisor.saveRecords('visits', [followingVisit]);
  });

  async function getOutcome(path) {
    return readOutcome(await ownTeam.promoter.request(path));
  }

  it('is served for the visit that follows it at the store', async () => {
    const path = `/visits/${followingVisit.id}/previous-photos/${otherTeam.photo.id}`;

    expect(await getOutcome(path)).toBe('ok');
  });

  it.each(['', '/thumbnail'])('is not served by /media/:id%s', async (suffix) => {
    expect(await getOutcome(`/media/${otherTeam.photo.id}${suffix}`)).toBe('not_found');
  });

  it("does not open the store's earlier photos", async () => {
    const path = `/visits/${followingVisit.id}/previous-photos/${otherTeam.previousPhoto.id}`;

    expect(await getOutcome(path)).toBe('not_found');
  });

  it("cannot be obtained by naming it in one's own answers", async () => {
    const { supervisor, promoter, visit, response } = ownTeam;
    const nextVisit = { ...visit, id: randomUUID(), planDate: followingVisit.planDate };
    await supervisor.saveRecords('visits', [nextVisit]);
    const answers = buildAnswers(otherTeam.photo.id);
    await promoter.saveRecords('survey_responses', [{ ...response, revision: 2, answers }]);

    const outcome = await getOutcome(
      `/visits/${nextVisit.id}/previous-photos/${otherTeam.photo.id}`,
    );

    expect(outcome).toBe('not_found');
  });
});
