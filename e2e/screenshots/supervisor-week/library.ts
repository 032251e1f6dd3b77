import { chooseCsvFile } from '../../support/csv-file';
import { matchPrefix, openLibrarySection, selectOption } from './controls';

export async function createStore(context) {
  const { phone, t, capture } = context;
  await openLibrarySection(context, 'stores');
  await phone.waitForText(t('stores.emptyTitle'));
  await capture('stores-empty');
  await phone.tapControl(t('stores.newStore'));
  await phone.fillField(t('stores.name'), 'Bodega Faro Narvarte');
  await phone.fillField(t('stores.chain'), 'Bodega Faro');
  await phone.fillField(t('stores.address'), 'Av. Cuauhtémoc 868');
  await phone.tapControl(t('stores.save'));
  await phone.getByText(t('stores.positionMissing')).scrollIntoViewIfNeeded();
  await capture('store-without-pin');
  await phone.fillField(t('stores.position'), '19.39412, -99.15571');
  await phone.getByRole('textbox', t('stores.code')).scrollIntoViewIfNeeded();
  await capture('store-editor');
  await phone.tapControl(t('stores.save'));
  await phone.getByRole('button', 'Bodega Faro Narvarte, Av. Cuauhtémoc 868').waitFor();
}

export async function importStores({ phone, t, capture }) {
  const headers = ['address', 'lat', 'lng', 'radiusM'].map((field) => t(`imports.field.${field}`));
  await phone.tapControl(t('library.import'));
  await capture('import-stores');
  await chooseCsvFile(phone, t('imports.chooseFile'), 'stores.csv', [
    ['Unit', ...headers].join(';'),
    'Bodega Faro Narvarte;Av. Cuauhtémoc 868;19,39412;-99,15571;200',
    'Alba Lindavista;Av. Montevideo 363;19,4921;-99,1354',
    'Súper Nopal Anzures;Leibnitz 117;19,4310;-99,1789',
    'Colibrí Del Valle;Av. Coyoacán 400;19,3921;-99,1672',
    'Colibrí Tacubaya;Av. Jalisco 180;;-99,1872',
    'Alba Santa Fe;Vasco de Quiroga 3800;19,3621;-99,2734;20',
  ]);
  await phone.waitForText(t('imports.columns.heading'));
  await capture('import-columns');
  await selectOption(phone, t('imports.field.name'), 'A · Unit');
  await phone.tapControl(t('imports.columns.confirm'));
  await phone.waitForText(t('imports.problemSection'));
  await capture('import-preview');
  await phone.getByText('Súper Nopal Anzures').scrollIntoViewIfNeeded();
  await capture('import-preview-rows');
  await phone.tapControl(t('imports.stores.submit', { count: 4 }));
  await phone.waitForText(t('imports.stores.done', { count: 4 }));
  await capture('import-done');
  await phone.tapControl(t('imports.close'));
  await phone.waitForText('Alba Lindavista');
  await capture('stores');
}

export async function importProducts(context) {
  const { phone, t, capture } = context;
  await openLibrarySection(context, 'products');
  await phone.waitForText(t('products.emptyTitle'));
  await capture('products-empty');
  await phone.tapControl(t('library.import'));
  await capture('import-products');
  await chooseCsvFile(phone, t('imports.chooseFile'), 'products.csv', [
    ['name', 'brand', 'barcode'].map((field) => t(`imports.field.${field}`)).join(';'),
    'Pomela Orange 1 L;Pomela;2004170010188',
    'Pomela Mango 1 L;Pomela;2004170011253',
    'Brisal Lime 600 ml;Brisal;2004170013394',
    'Tamora Hibiscus 355 ml;Tamora;2,00417E+12',
  ]);
  await phone.waitForText(t('imports.problemSection'));
  await capture('import-products-preview');
  await phone.tapControl(t('imports.products.submit', { count: 3 }));
  await phone.tapControl(t('imports.close'));
  await phone.waitForText('Brisal Lime 600 ml');
  await capture('products');

  await phone.tapControl(t('products.create'));
  await phone.fillField(t('products.name'), 'Tamora Hibiscus 355 ml');
  await phone.fillField(t('products.barcode'), '2004170013394');
  await phone.tapControl(t('products.save'));
  await capture('product-duplicate-barcode');
  await phone.fillField(t('products.barcode'), '2004170016609');
  await phone.tapControl(t('products.save'));
  await phone.tapControl(matchPrefix('Tamora Hibiscus'));
  await phone.tapControl(t('archive.archive'));
  await capture('product-archive');
  await phone.tapControl(t('archive.confirm'));
  await phone.waitForText(t('products.archivedSection'));
}
