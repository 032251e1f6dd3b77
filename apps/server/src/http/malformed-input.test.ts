import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildEntry, ENTRY_CASES } from '../../test/access/entry-cases';
import { applyMutations, buildMutationsArbitrary } from '../../test/access/mutations';
import { ROUTE_CASES } from '../../test/access/route-cases';
import { createScenario } from '../../test/access/scenario';
import { readOutcome, sendEntry, sendRequest } from '../../test/access/send-request';
import { postImportFile, STORE_HEADER } from '../../test/imports';
import { setUpTestServer } from '../../test/set-up-test-server';

const SERVER_ERROR_CODES = ['internal_error', 'unavailable'];
const RUN_COUNT = Number(process.env.MALFORMED_INPUT_RUN_COUNT ?? 100);
/** A valid request to these starts a process or a worker, or renders a document. */
const SLOW_ROUTE_PATTERN = /imports|xlsx|pdf/;
const SEED = 20_260_302;

const api = setUpTestServer();
let scenario;

beforeAll(async () => {
  scenario = await createScenario(api);
});

function getPermittedCaller(outcomes) {
  return outcomes.supervisor === 'ok' ? scenario.supervisor : scenario.promoter;
}

function assertNoServerError(arbitrary, getOutcome, numRuns = RUN_COUNT) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    expect(SERVER_ERROR_CODES).not.toContain(await getOutcome(input));
  });
  return fc.assert(property, { seed: SEED, numRuns });
}

describe('a mutated request causes no 5xx', () => {
  const cases = Object.entries(ROUTE_CASES).filter(
    ([route, [, buildRequest]]) => buildRequest && !route.startsWith('OPTIONS'),
  );

  it.each(cases)('%s', async (route, [outcomes, buildRequest]) => {
    const caller = getPermittedCaller(outcomes);
    const { file, ...example } = buildRequest(scenario, caller);
    const runCount = SLOW_ROUTE_PATTERN.test(route) ? RUN_COUNT / 20 : RUN_COUNT;

    await assertNoServerError(
      buildMutationsArbitrary(example, 2),
      async (mutations) => {
        const request = applyMutations(buildRequest(scenario, caller), mutations);
        return readOutcome(await sendRequest(api, route, caller, { ...request, file }));
      },
      runCount,
    );
  });
});

describe('an arbitrary body causes no 5xx', () => {
  const cases = Object.entries(ROUTE_CASES).filter(([route]) => route.startsWith('POST'));

  it.each(cases)('%s', async (route, [outcomes, buildRequest]) => {
    const caller = getPermittedCaller(outcomes);
    const { params } = buildRequest(scenario, caller);

    await assertNoServerError(fc.jsonValue({ stringUnit: 'binary' }), async (json) =>
      readOutcome(await sendRequest(api, route, caller, { params, json })),
    );
  });
});

describe('a mutated /sync entry causes no 5xx', () => {
  it.each(Object.entries(ENTRY_CASES))('%s', async (name, [outcomes, buildRecord]) => {
    const buildValidEntry = () => ({
      ...buildEntry(name, buildRecord(scenario)),
      sequenceNumber: null,
      baseUpdatedAt: null,
    });
    const caller = getPermittedCaller(outcomes);
    const input = fc.record({
      mutations: buildMutationsArbitrary(buildValidEntry(), 1),
      isAlreadyStored: fc.boolean(),
    });

    await assertNoServerError(input, async ({ mutations, isAlreadyStored }) => {
      const entry = buildValidEntry();
      if (isAlreadyStored) await sendEntry(api, caller, entry);
      return sendEntry(api, caller, applyMutations(entry, mutations));
    });
  });
});

describe('an import file with mutated cells causes no 5xx', () => {
  it.each([
    ['stores', STORE_HEADER, ['A', 'Bodega Faro', 'Av. Cuauhtémoc 868', '19.39', '-99.15']],
    ['products', 'Code,Name,Barcode,Brand', ['P', 'Pomela Orange', '', 'Pomela']],
  ])('%s', async (kind, header, [code, ...cells]) => {
    const mutationLists = fc.sample(buildMutationsArbitrary([code, ...cells], 1), {
      seed: SEED,
      numRuns: RUN_COUNT * 5,
    });
    const rows = mutationLists.map((mutations, index) =>
      applyMutations([`${code}${index}`, ...cells], mutations),
    );

    const response = await postImportFile(
      scenario.supervisor,
      kind,
      `${header}\n${Papa.unparse(rows)}`,
    );

    expect(SERVER_ERROR_CODES).not.toContain(await readOutcome(response));
  });
});

describe('a corrupt upload causes no 5xx', () => {
  const UPLOAD_ROUTE = 'POST /visits/:visitId/media';
  const [, buildUpload] = ROUTE_CASES[UPLOAD_ROUTE];

  it('when its multipart body is truncated', async () => {
    const form = new FormData();
    form.append('kind', 'photo');
    form.append('file', new Blob(['bytes']), 'photo.jpg');
    form.append('id', 'text');
    const encodedForm = new Response(form);
    const headers = Object.fromEntries(encodedForm.headers);
    const text = await encodedForm.text();

    await assertNoServerError(fc.nat(text.length), async (length) => {
      const init = { method: 'POST', headers, body: text.slice(0, length) };
      return readOutcome(
        await scenario.promoter.request(`/visits/${scenario.visit.id}/media`, init),
      );
    });
  });

  it('when a byte of its JPEG is changed and its thumbnail is requested', async () => {
    const byteChange = fc.record({ index: fc.nat(scenario.jpeg.length - 1), byte: fc.nat(255) });

    await assertNoServerError(byteChange, async ({ index, byte }) => {
      const upload = { ...buildUpload(scenario), file: scenario.jpeg.with(index, byte) };
      const response = await sendRequest(api, UPLOAD_ROUTE, scenario.promoter, upload);
      if (!response.ok) return readOutcome(response);
      return readOutcome(await scenario.promoter.request(`/media/${upload.fields.id}/thumbnail`));
    });
  });
});

describe('the mutated input that the tests above have stored causes no 5xx', () => {
  const cases = Object.entries(ROUTE_CASES).filter(([route]) => route.startsWith('GET'));

  it.each(cases)('%s', async (route, [, buildRequest]) => {
    const response = await sendRequest(api, route, scenario.supervisor, buildRequest?.(scenario));

    expect(SERVER_ERROR_CODES).not.toContain(await readOutcome(response));
  });
});
