import { buildQuestionProduct } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createTeam, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function findProduct(supervisor, productId) {
  const { products } = await supervisor.getJson('/products');
  return products.find(({ id }) => id === productId);
}

describe('the product catalog', () => {
  it('stores trimmed text, and blank text as null', async () => {
    const { supervisor } = await createTeam(api);
    const product = buildQuestionProduct({ name: ' Brisal Lime ', code: '  ', barcode: '0012345' });

    await supervisor.saveRecords('products', [product]);

    expect(await findProduct(supervisor, product.id)).toMatchObject({
      name: 'Brisal Lime',
      code: null,
      barcode: '0012345',
      archived: false,
    });
  });

  it('still lists a product after it is archived', async () => {
    const { supervisor } = await createTeam(api);
    const product = buildQuestionProduct();
    await supervisor.saveRecords('products', [product]);

    await supervisor.saveRecords('products', [{ ...product, archived: true }]);

    expect((await findProduct(supervisor, product.id)).archived).toBe(true);
  });

  it.each([
    ['name', ' '],
    ['barcode', 2004170013394],
    ['code', 'x'.repeat(65)],
    ['archived', 'yes'],
  ])('names %s when it is invalid', async (field, value) => {
    const { supervisor } = await createTeam(api);

    const result = await sendRecord(
      supervisor,
      'products',
      buildQuestionProduct({ [field]: value }),
    );

    expect(result).toMatchObject({ status: 400, error: { details: { field } } });
  });

  it('refuses an edit that would overwrite another supervisor’s', async () => {
    const [first, second] = [await createTeam(api), await createTeam(api)];
    const product = buildQuestionProduct();
    await first.supervisor.saveRecords('products', [product]);

    const result = await sendRecord(second.supervisor, 'products', { ...product, name: 'Other' });

    expect(result.error.code).toBe('edit_conflict');
  });

  it('refuses a promoter’s edit', async () => {
    const { promoter } = await createTeam(api);

    expect((await sendRecord(promoter, 'products', buildQuestionProduct())).status).toBe(403);
  });

  it('refuses a promoter’s read', async () => {
    const { promoter } = await createTeam(api);

    expect((await promoter.request('/products')).status).toBe(403);
  });
});
