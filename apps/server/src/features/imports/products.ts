import { randomUUID } from 'node:crypto';
import {
  MAX_NAME_LENGTH,
  MAX_PRODUCT_CODE_LENGTH,
  type ImportRow,
  type QuestionProduct,
} from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { listProducts } from '../products/queries';
import { readCode, readRequiredText, readText, RowError } from './cells';
import type { Cells } from './file/source-table';
import {
  collectProblemRows,
  compareValues,
  forEachBatch,
  forEachItem,
  type ImportPlanner,
} from './import-plan';
import { createRecordIndex, mergeCode, type Identity } from './record-index';

type ProductFields = Omit<QuestionProduct, 'id'>;

interface ProductMatch {
  stored?: QuestionProduct;
  /** The row that has claimed this product. */
  rowNumber?: number;
}

function getIdentity({ name, code, barcode }: ProductFields): Identity {
  // A UPC is its EAN without the leading zero.
  return { identifiers: [code, barcode?.replace(/^0+/, '') ?? null], description: [name] };
}

function readProduct(cells: Cells): ProductFields {
  return {
    name: readRequiredText(cells, 'name', MAX_NAME_LENGTH),
    code: readCode(cells, 'code', MAX_PRODUCT_CODE_LENGTH),
    barcode: readCode(cells, 'barcode', MAX_PRODUCT_CODE_LENGTH),
    brand: readText(cells, 'brand', MAX_NAME_LENGTH),
  };
}

/** A blank cell never erases a stored value. */
function mergeProduct(fields: ProductFields, stored: ProductFields | undefined): ProductFields {
  return {
    name: fields.name,
    code: mergeCode(fields.code, stored?.code ?? null),
    barcode: mergeCode(fields.barcode, stored?.barcode ?? null),
    brand: fields.brand ?? stored?.brand ?? null,
  };
}

function upsertProducts(transaction: Database, products: QuestionProduct[]) {
  return transaction
    .insertInto('products')
    .values(products)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((values) => ({
        name: values.ref('excluded.name'),
        code: values.ref('excluded.code'),
        barcode: values.ref('excluded.barcode'),
        brand: values.ref('excluded.brand'),
      })),
    )
    .execute();
}

export const planProductImport: ImportPlanner = async (transaction, sourceRows) => {
  const index = createRecordIndex<ProductMatch>();
  // An active product may have the code of an archived one, so these are matched second.
  const archivedIndex = createRecordIndex<ProductMatch>();
  await forEachItem(await listProducts(transaction), (stored) =>
    (stored.archived ? archivedIndex : index).addItem({ stored }, getIdentity(stored)),
  );

  const rows: ImportRow[] = [];
  const changedProducts: QuestionProduct[] = [];
  const problemRows = await collectProblemRows(sourceRows, ({ rowNumber, cells }) => {
    const fields = readProduct(cells);
    const identity = getIdentity(fields);
    const match = index.findItem(identity) ?? archivedIndex.findItem(identity) ?? {};
    if (match.rowNumber) throw new RowError({ code: 'duplicate', rowNumber: match.rowNumber });
    match.rowNumber = rowNumber;
    const values = mergeProduct(fields, match.stored);
    index.addItem(match, getIdentity(values));

    const row = compareValues(rowNumber, values, match.stored);
    rows.push(row);
    if (row.status !== 'unchanged') {
      changedProducts.push({ id: match.stored?.id ?? randomUUID(), ...values });
    }
  });

  return {
    rows: [...rows, ...problemRows],
    writeChanges: () =>
      forEachBatch(changedProducts, (batch) => upsertProducts(transaction, batch)),
  };
};
