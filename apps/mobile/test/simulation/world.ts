import { randomUUID } from 'node:crypto';
import { buildQuestion, buildStore, buildTemplate, buildVisit } from '@field-visit/domain/test';
import { hashSync } from '@node-rs/argon2';
import { signInUser } from '../../../server/dev/api-client';
import { TEST_PASSWORD } from '../../../server/test/factories';
import { createFaultyNetwork } from './faulty-network';
import { createSimulatedPhone } from './simulated-phone';

// A hash carries its own cost, and the default cost would dominate the simulation's time.
const PASSWORD_HASH = hashSync(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

function buildUser(role, supervisorId = null) {
  const id = randomUUID();
  return { id, username: id, fullName: role, role, supervisorId, passwordHash: PASSWORD_HASH };
}

/** Two supervisors and two promoters, one of whom has a second phone, with three visits. */
export async function createWorld(api) {
  const supervisors = [buildUser('supervisor'), buildUser('supervisor')];
  const promoters = [
    buildUser('promoter', supervisors[0].id),
    buildUser('promoter', supervisors[0].id),
  ];
  await api.database
    .insertInto('users')
    .values([...supervisors, ...promoters])
    .execute();
  const teamLead = await signInUser(api, supervisors[0].username, TEST_PASSWORD);

  const store = buildStore({ name: 'S' });
  const template = buildTemplate({
    questions: [buildQuestion({ id: 'units', type: 'number', zeroSalesFlag: true })],
  });
  const visits = [promoters[0], promoters[0], promoters[1]].map(({ id }) =>
    buildVisit({ promoterId: id, storeId: store.id, templateIds: [template.id] }),
  );
  await teamLead.sendEntries([
    { table: 'stores', record: store },
    { table: 'survey_templates', record: template },
    ...visits.map((record) => ({ table: 'visits', record })),
  ]);

  const network = createFaultyNetwork();
  /** Every entry that any phone has held, by entry id. */
  const savedEntries = new Map();
  const onEntrySaved = (entry, phone, user) =>
    savedEntries.set(entry.id, { ...entry, phone, user });
  const phones = [];
  for (const user of [promoters[0], promoters[0], ...supervisors]) {
    const phone = createSimulatedPhone({ apiUrl: api.apiUrl, network, onEntrySaved });
    await phone.signIn(user);
    await phone.app.downloadSnapshot();
    phones.push(phone);
  }

  const { body: plan } = phones[0].app.getPlanSnapshot();
  return {
    api,
    network,
    phones,
    promoters,
    teamLead,
    store,
    visits,
    savedEntries,
    photoBytes: new Map(),
    /** The team lead's view of the records that they may edit. */
    plannedVisit: plan.visits[0],
    plannedTemplate: plan.templates[0],
  };
}
