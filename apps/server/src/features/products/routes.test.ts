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
  it.each([
    ['name', ' Brisal Lime ', 'Brisal Lime'],
    ['code', '  ', null],
    ['barcode', '0012345', '0012345'],
  ])('stores the %s %j as %j', async (field, value, expectedValue) => {
    const { supervisor } = await createTeam(api);
    const product = buildQuestionProduct({ [field]: value });

    await supervisor.saveRecords('products', [product]);

    expect((await findProduct(supervisor, product.id))[field]).toBe(expectedValue);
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

  it.each([
    ['code', 'BR-600', 'br-600'],
    ['barcode', '0036000291452', '036000291452'],
  ])('refuses a %s that an active product has', async (field, storedValue, value) => {
    const { supervisor } = await createTeam(api);
    await supervisor.saveRecords('products', [buildQuestionProduct({ [field]: storedValue })]);
    const product = buildQuestionProduct({ [field]: value });

    const { error } = await sendRecord(supervisor, 'products', product);

    expect(error).toMatchObject({ code: 'product_code_taken', details: { field } });
  });

  it('accepts the code of an archived product', async () => {
    const { supervisor } = await createTeam(api);
    const code = 'PO-1000';
    await supervisor.saveRecords('products', [buildQuestionProduct({ code, archived: true })]);

    const result = await sendRecord(supervisor, 'products', buildQuestionProduct({ code }));

    expect(result.status).toBe(200);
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
