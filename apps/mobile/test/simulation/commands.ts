import { randomUUID } from 'node:crypto';
import { buildPosition } from '@field-visit/domain/test';
import fc from 'fast-check';
import { saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { pruneOldVisits } from '@/data/actions/prune-visits';
import { keepMedia, removeMediaItem } from '@/data/actions/media';
import { savePlanEdits } from '@/data/actions/plan-edits';
import { submitResponse } from '@/data/actions/responses';
import { createJpeg } from '../../../server/test/media';
import { NETWORK_FAULTS } from './faulty-network';
import { STORAGE_FAULTS } from './simulated-phone';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_COMMAND_COUNT = 40;
const JPEG_BYTES = await createJpeg({ width: 16, height: 16 });

function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Checks in first if the chosen visit is not open on this phone. */
async function openVisit({ app }, choice) {
  const getDetail = () => selectItem(app.listVisits(), choice);
  if (!getDetail()) throw new Error('The phone has no plan yet');
  const fix = { ...buildPosition(40), isMockLocation: false, clockOffsetMs: 0 };
  if (!getDetail().isOpen) await saveCheckIn(app.localStore, getDetail(), fix);
  return getDetail();
}

const PROMOTER_COMMANDS = {
  checkIn: (_world, phone, choice) => openVisit(phone, choice),

  checkOut: async (_world, phone, choice) =>
    saveCheckOut(phone.app.localStore, await openVisit(phone, choice), null),

  async submitSurvey(_world, phone, choice) {
    const detail = await openVisit(phone, choice);
    await submitResponse(
      phone.app.localStore,
      { detail, template: detail.templates[0] },
      { units: choice % 3 },
    );
  },

  async keepPhoto(world, phone, choice) {
    const id = randomUUID();
    const bytes = Buffer.concat([JPEG_BYTES, Buffer.from(id)]);
    world.photoBytes.set(id, bytes);
    await keepMedia(phone.app, await openVisit(phone, choice), {
      id,
      kind: 'photo',
      responseId: null,
      questionId: null,
      durationS: null,
      capturedAt: new Date().toISOString(),
      temporaryUri: phone.blobUris.createUri(new Blob([bytes])),
    });
  },

  async removePhoto(_world, phone, choice) {
    const detail = await openVisit(phone, choice);
    if (detail.mediaItems[0]) await removeMediaItem(phone.app, detail, detail.mediaItems[0]);
  },

  async switchUser(world, phone) {
    await phone.signIn(world.promoters.find((promoter) => promoter !== phone.user));
    void phone.app.downloadSnapshot().catch(() => undefined);
  },

  async prune(_world, { app }) {
    if (app.getPlanSnapshot()) await pruneOldVisits(app, app.getPlanSnapshot());
  },
};

function savePlanEdit({ app }, table, record) {
  return savePlanEdits(app.localStore, [
    { table, op: 'upsert', record, baseUpdatedAt: record.updatedAt },
  ]);
}

const SUPERVISOR_COMMANDS = {
  /** Appends to the name on screen, so that an overwritten edit is missing from the final name. */
  renameStore(world, phone) {
    const store = phone.app.listStores().find(({ id }) => id === world.store.id);
    return savePlanEdit(phone, 'stores', {
      ...store,
      name: `${store.name} ${world.savedEntries.size}`,
    });
  },

  editTemplate: (world, phone, choice) =>
    savePlanEdit(phone, 'survey_templates', {
      ...world.plannedTemplate,
      title: `Version ${choice}`,
    }),

  moveVisit: (world, _phone, choice) =>
    savePlanEdit(world.phones[2], 'visits', {
      ...world.plannedVisit,
      plannedTime: `0${choice % 10}:00`,
    }),

  cancelVisit: (world) =>
    savePlanEdit(world.phones[2], 'visits', { ...world.plannedVisit, status: 'cancelled' }),
};

// Network commands are started and not awaited, because their response may be delayed.
const SHARED_COMMANDS = {
  flush: (_world, { app }) => void app.syncEngine.flush(),
  reconnect: (_world, { app }) => void app.syncEngine.resume(),
  retryAll: (_world, { app }) => app.syncEngine.retryAll(),
  download: (_world, { app }) => void app.downloadSnapshot().catch(() => undefined),
  restart: (_world, phone) => phone.restart(),
  /** Checked-out visits then stay unloaded until the phone's next save, flush or prune. */
  restartNextDay(_world, phone) {
    phone.clockOffsetMs = DAY_MS;
    return phone.restart();
  },
  changeClock: (_world, phone, choice) => (phone.clockOffsetMs += ((choice % 5) - 2) * HOUR_MS),
  failStorage: (_world, phone, choice) =>
    phone.storageFaults.push(selectItem(STORAGE_FAULTS, choice)),
  releaseDelivery: (world, _phone, choice) => world.network.releaseDelivery(choice),
};

const COMMANDS = { ...PROMOTER_COMMANDS, ...SUPERVISOR_COMMANDS, ...SHARED_COMMANDS };

function buildStepArbitrary(commandNames, phoneIndexes) {
  return fc.record({
    name: fc.constantFrom(...commandNames),
    phoneIndex: fc.constantFrom(...phoneIndexes),
    choice: fc.nat(29),
    /** What happens to the phone's next requests. Null lets one through. */
    networkFaults: fc.array(fc.constantFrom(null, ...NETWORK_FAULTS), { maxLength: 1 }),
    /** The app flushes after every save. Without it, the step is like one made offline. */
    isFlushed: fc.boolean(),
  });
}

export const scheduleArbitrary = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: buildStepArbitrary([...Object.keys(PROMOTER_COMMANDS), 'submitSurvey'], [0, 0, 1]),
    },
    {
      weight: 2,
      arbitrary: buildStepArbitrary([...Object.keys(SUPERVISOR_COMMANDS), 'renameStore'], [2, 3]),
    },
    { weight: 4, arbitrary: buildStepArbitrary(Object.keys(SHARED_COMMANDS), [0, 0, 1, 2, 3]) },
  ),
  { minLength: 1, maxLength: MAX_COMMAND_COUNT, size: 'max' },
);

const EXPECTED_FAILURE_PATTERN =
  /^(Injected storage fault|The process has died|The phone has no plan)/;

export async function runStep(world, { name, phoneIndex, choice, networkFaults, isFlushed }) {
  const phone = world.phones[phoneIndex];
  phone.networkFaults.push(...networkFaults);
  try {
    await COMMANDS[name](world, phone, choice);
  } catch (error) {
    if (!EXPECTED_FAILURE_PATTERN.test(error.message)) throw error;
  }
  if (isFlushed) void phone.app.syncEngine.flush();
  await world.network.waitUntilIdle();
  for (const { process, restart } of world.phones) if (!process.isAlive) await restart();
}
