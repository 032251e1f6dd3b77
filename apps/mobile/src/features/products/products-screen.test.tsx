import { buildQuestionProduct } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createUniqueWord } from '../../../test/pages/template-page';
import { renderSignedInApp, tapControl, typeInto } from '../../../test/render-app';
import { api, createTeam } from '../../../test/server';

const SEARCH_LABEL = 'Search name or barcode';

async function renderProductList(fields = {}) {
  const { supervisor } = await createTeam(api);
  const [name, code, barcode] = Array.from({ length: 3 }, createUniqueWord);
  const product = buildQuestionProduct({ name, code, barcode, ...fields });
  await supervisor.saveRecords('products', [product]);
  await renderSignedInApp(supervisor, '/library/products');
  return { supervisor, product };
}

async function openProduct({ name }) {
  await typeInto(SEARCH_LABEL, name);
  await tapControl(new RegExp(`^${name}`));
}

function expectStoredProduct(supervisor, fields) {
  return waitFor(async () => {
    const { products } = await supervisor.getJson('/products');
    expect(products).toContainEqual(expect.objectContaining(fields));
  });
}

describe('Library: Products', () => {
  it.each(['name', 'code', 'barcode'])('finds a product by its %s', async (field) => {
    const { product } = await renderProductList();

    await typeInto(SEARCH_LABEL, product[field].toUpperCase());

    expect(await screen.findByText(product.name)).toBeOnTheScreen();
  });

  it('creates a product', async () => {
    const { supervisor } = await renderProductList();
    const name = createUniqueWord();

    await tapControl('New product');
    await typeInto('Name', name);
    await typeInto('Brand', 'Brisal');
    await tapControl('Save product');

    await expectStoredProduct(supervisor, { name, brand: 'Brisal', code: null, barcode: null });
  });

  it('edits a product', async () => {
    const { supervisor, product } = await renderProductList();
    await openProduct(product);

    await typeInto('Brand', 'Tamora');
    await tapControl('Save product');

    await expectStoredProduct(supervisor, { id: product.id, brand: 'Tamora' });
  });

  it('rejects a product without a name', async () => {
    await renderProductList();
    await tapControl('New product');

    await tapControl('Save product');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('names the product that already has a barcode', async () => {
    const { product } = await renderProductList();
    await tapControl('New product');
    await typeInto('Name', 'Brisal Lime');
    await typeInto('Barcode', product.barcode);

    await tapControl('Save product');

    expect(await screen.findByText(`${product.name} already has this barcode.`)).toBeOnTheScreen();
  });

  it('archives a product', async () => {
    const { supervisor, product } = await renderProductList();
    await openProduct(product);

    await tapControl('Archive');
    await tapControl('Save and archive');

    await expectStoredProduct(supervisor, { id: product.id, archived: true });
  });

  it('restores an archived product', async () => {
    const { supervisor, product } = await renderProductList({ archived: true });
    await openProduct(product);

    await tapControl('Restore');

    await expectStoredProduct(supervisor, { id: product.id, archived: false });
  });
});
