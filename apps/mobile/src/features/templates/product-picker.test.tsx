import { buildQuestion, buildQuestionProduct } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import {
  createUniqueWord,
  renderTemplateEditor,
  saveSecondVersion,
} from '../../../test/pages/template-page';
import { tapControl, typeInto } from '../../../test/render-app';

async function openPicker() {
  await tapControl(/^Promo price/);
  await tapControl(/^Ask per product/, 'switch');
}

describe('a per-product question', () => {
  it('takes every active product that matches the search', async () => {
    const word = createUniqueWord();
    const lime = buildQuestionProduct({ name: `${word} Lime` });
    const mango = buildQuestionProduct({ name: `${word} Mango` });
    const archived = buildQuestionProduct({ name: `${word} Guava`, archived: true });
    const context = await renderTemplateEditor({}, [lime, mango, archived]);
    await openPicker();

    await typeInto('Search name or barcode', word);
    await tapControl('Select all 2');
    await tapControl('Use 2 products');

    expect((await saveSecondVersion(context)).questions[0].products).toEqual([lime, mango]);
  });

  it('takes the products of one brand', async () => {
    const [product, otherProduct] = [createUniqueWord(), createUniqueWord()].map((brand) =>
      buildQuestionProduct({ brand }),
    );
    const context = await renderTemplateEditor({}, [product, otherProduct]);
    await openPicker();

    await tapControl(product.brand, 'radio');
    await tapControl('Select 1');
    await tapControl('Use 1 product');

    expect((await saveSecondVersion(context)).questions[0].products).toEqual([product]);
  });

  it('cannot be saved without a product', async () => {
    await renderTemplateEditor();
    await openPicker();

    await tapControl('Save survey');

    expect(await screen.findByText('Choose at least one product.')).toBeOnTheScreen();
  });

  it('takes the catalog’s current name when it is saved', async () => {
    const product = buildQuestionProduct({ name: createUniqueWord() });
    const questions = [buildQuestion({ products: [{ ...product, name: 'Old name' }] })];
    const context = await renderTemplateEditor({ questions }, [product]);
    await tapControl(/^Promo price/);
    await tapControl('Products, 1 product');
    await typeInto('Search name or barcode', product.name);
    await screen.findByRole('checkbox', { name: product.name, checked: true });
    await tapControl('Use 1 product');

    expect((await saveSecondVersion(context)).questions[0].products).toEqual([product]);
  });
});
