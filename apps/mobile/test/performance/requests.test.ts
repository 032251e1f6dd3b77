import { randomUUID } from 'node:crypto';
import { saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { submitResponse } from '@/data/actions/responses';
import { createCheckedInPhone } from '../checked-in-phone';
import { buildFix } from '../open-user-session';
import { buildPriceQuestion, buildProducts } from '../pages/product-survey-page';

const VISIT_COUNT = 9;
const BATCH_BYTES = 64 * 1024;

it.each([
  { productCount: 40, expectedRequestCount: 1 },
  { productCount: 200, expectedRequestCount: 2 },
])(
  'sends an offline day with $productCount products a visit in one request per 64 KB',
  async ({ productCount, expectedRequestCount }) => {
    const products = buildProducts(productCount);
    const requestBytes = [];
    const { session, supervisor, visit, template } = await createCheckedInPhone(
      (url, { body }) => void (url.endsWith('/sync') && requestBytes.push(Buffer.byteLength(body))),
      { template: { questions: [buildPriceQuestion(products, { id: 'prices' })] } },
    );
    const laterVisits = Array.from({ length: VISIT_COUNT - 1 }, () => ({
      ...visit,
      id: randomUUID(),
    }));
    await supervisor.saveRecords('visits', laterVisits);
    await session.downloadPlan();
    const prices = Object.fromEntries(products.map(({ id }) => [id, 12.5]));
    for (const detail of [visit, ...laterVisits].map(session.getDetail)) {
      await saveCheckIn(session.localStore, detail, buildFix());
      await submitResponse(session.localStore, { detail, template }, { prices });
      await saveCheckOut(session.localStore, detail, buildFix());
    }

    await session.syncEngine.flush();

    const totalBytes = requestBytes.reduce((total, bytes) => total + bytes);
    expect(session.listEntries()).toEqual([]);
    expect(Math.ceil(totalBytes / BATCH_BYTES)).toBe(expectedRequestCount);
    expect(requestBytes).toHaveLength(expectedRequestCount);
  },
);
