import { listDistinct } from '@field-visit/domain';
import { expect } from 'vitest';
import { discardRejectedEntry } from '@/data/actions/discard-entries';
import { createPlanMerger } from '@/data/plan-merger';
import { isFailedEntry } from '@/sync/local-state';
import { isCaptureTable } from '@/sync/merge';
import { listEntries } from '@/sync/partitions';
import { getReview } from '../../../server/test/factories';

const PLAN_REJECTION_CODES = ['edit_conflict', 'visit_started', 'visit_cancelled', 'forbidden'];

function listSavedEntries(world, table, op = 'upsert') {
  return [...world.savedEntries.values()].filter(
    (entry) => entry.table === table && entry.op === op,
  );
}

function listIds(records) {
  return records.map(({ id }) => id).sort();
}

function listSavedIds(world, table, op) {
  return listIds(listSavedEntries(world, table, op).map(({ record }) => record));
}

/** Checked after every step: a phone shows every attendance that it has saved at a loaded visit. */
export function expectSavedAttendancesShown(world) {
  for (const { record, phone, user } of listSavedEntries(world, 'attendances')) {
    const { unloadedVisitIds } = phone.app.localStore.state.getState();
    if (phone.user !== user || unloadedVisitIds.has(record.visitId)) continue;
    const shownIds = listIds(phone.app.listVisits().flatMap(({ attendances }) => attendances));
    expect(shownIds, 'attendances on screen').toContain(record.id);
  }
}

/** Checked after every step: what a phone updates incrementally equals a full recalculation. */
export function expectDerivedStateIsCurrent(world) {
  for (const { app, user } of world.phones) {
    const state = app.localStore.state.getState();
    expect(app.listVisits()).toEqual(
      createPlanMerger(user.id)(app.getPlanSnapshot(), state).visits,
    );
    // The counts include the entries of unloaded visits, which `listEntries` omits.
    if (state.unloadedVisitIds.size > 0) continue;
    const entries = listEntries(state);
    expect(state).toMatchObject({
      unsentCount: entries.length,
      failedCount: entries.filter(isFailedEntry).length,
    });
  }
}

async function forEachSession(world, action) {
  for (const phone of world.phones) {
    for (const user of [
      phone.user,
      ...[...phone.userHistory].filter((other) => other !== phone.user),
    ]) {
      if (user !== phone.user) await phone.signIn(user);
      await action(phone.app, user);
    }
  }
}

/** Ends the faults and lets every user send. Returns the ids of the entries that were rejected. */
export async function stopFaults(world) {
  for (const phone of world.phones) Object.assign(phone, { networkFaults: [], storageFaults: [] });
  while (world.network.hasDelayedDeliveries()) {
    await world.network.releaseDelivery(0);
    await world.network.waitUntilIdle();
  }

  const rejectedEntryIds = new Set();
  await forEachSession(world, async (app) => {
    await app.syncEngine.resume();
    for (const entry of listEntries(app.localStore.state.getState())) {
      expect(isCaptureTable(entry.table), `an unsent ${entry.table} entry`).toBe(false);
      expect(PLAN_REJECTION_CODES, 'the reason for an unsent edit').toContain(
        entry.delivery.failure?.code,
      );
      await discardRejectedEntry(app, entry);
    }
  });
  for (const { id, delivery } of world.savedEntries.values()) {
    if (delivery.state === 'rejected') rejectedEntryIds.add(id);
  }
  return rejectedEntryIds;
}

export function listReviews(world) {
  return Promise.all(world.visits.map((visit) => getReview(world.teamLead, visit)));
}

export function expectCapturesStoredOnce(world, reviews) {
  const listStoredIds = (field) => listIds(reviews.flatMap((review) => review[field]));
  const removedIds = listSavedIds(world, 'media_items', 'delete');
  expect(listStoredIds('attendances')).toEqual(listSavedIds(world, 'attendances'));
  expect(listStoredIds('permanenceSamples')).toEqual(listSavedIds(world, 'permanence_samples'));
  expect(listStoredIds('mediaItems')).toEqual(
    listSavedIds(world, 'media_items').filter((id) => !removedIds.includes(id)),
  );
}

export async function expectSubmissionsStoredOnce(world, reviews) {
  const describeSubmission = ({ id, revision, submittedAt, answers }) =>
    `${id} ${revision} ${submittedAt} ${answers.units}`;
  const responses = reviews.flatMap((review) => review.responses);
  const supersededSubmissions = await world.api.database
    .selectFrom('supersededSubmissions')
    .select(['responseId as id', 'revision', 'submittedAt', 'answers'])
    .where('responseId', 'in', [world.store.id, ...listIds(responses)])
    .execute();
  const savedSubmissions = listSavedEntries(world, 'survey_responses').map(({ record }) =>
    describeSubmission(record),
  );
  expect([...responses, ...supersededSubmissions].map(describeSubmission).sort()).toEqual(
    listDistinct(savedSubmissions).sort(),
  );
}

export async function expectFilesIntact(world, reviews) {
  for (const { id } of reviews.flatMap((review) => review.mediaItems)) {
    const response = await world.teamLead.request(`/media/${id}`);
    expect(Buffer.from(await response.arrayBuffer()).equals(world.photoBytes.get(id))).toBe(true);
  }
}

export function expectOneAlertPerZero(reviews) {
  for (const { responses, alerts } of reviews) {
    const zeroResponseIds = listIds(responses.filter(({ answers }) => answers.units === 0));
    const openAlerts = alerts.filter(({ resolvedAt }) => resolvedAt === null);
    expect(openAlerts.map(({ responseId }) => responseId)).toEqual(zeroResponseIds);
  }
}

/** Each phone's last accepted rename is part of the final name, so nothing overwrote it unseen. */
export function expectNoEditOverwritten(world, [{ store }], rejectedEntryIds) {
  const acceptedEntries = listSavedEntries(world, 'stores').filter(
    ({ id }) => !rejectedEntryIds.has(id),
  );
  for (const phone of world.phones) {
    const lastEntry = acceptedEntries.findLast((entry) => entry.phone === phone);
    if (lastEntry) expect(`${store.name} `).toContain(`${lastEntry.record.name} `);
  }
}

function summarizeVisit({ visit, attendances, responses, mediaItems }) {
  const answers = responses.map((response) => response.answers);
  const { id, status, plannedTime } = visit;
  return {
    id,
    status,
    plannedTime,
    answers,
    attendanceIds: listIds(attendances),
    mediaIds: listIds(mediaItems),
  };
}

export async function expectPhonesMatchServer(world, reviews) {
  const summarizeAll = (details) =>
    details.map(summarizeVisit).sort((first, second) => first.id.localeCompare(second.id));
  await forEachSession(world, async (app, user) => {
    await app.downloadSnapshot();
    if (user.role === 'supervisor') {
      expect(app.listStores()).toContainEqual(reviews[0].store);
    } else {
      const ownReviews = reviews.filter(({ visit }) => visit.promoterId === user.id);
      expect(summarizeAll(app.listVisits())).toEqual(summarizeAll(ownReviews));
    }
  });
}
