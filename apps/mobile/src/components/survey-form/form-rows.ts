import {
  getFieldKey,
  normalizeSearchText,
  type Question,
  type QuestionProduct,
} from '@field-visit/domain';

/** A whole question, or the heading above the products of a per-product question. */
export interface QuestionRow {
  kind: 'question' | 'heading';
  key: string;
  question: Question;
  number: number;
}

export interface ProductRow {
  kind: 'product';
  key: string;
  question: Question;
  product: QuestionProduct;
}

/** One item of the form's list. The `key` of a row that takes an answer is its field key. */
export type FormRow = QuestionRow | ProductRow;

export function isProductRow(row: FormRow): row is ProductRow {
  return row.kind === 'product';
}

/** Each word of `query` starts a word of the name or brand, or `query` is part of a code. */
function matchesQuery({ name, brand, code, barcode }: QuestionProduct, query: string): boolean {
  const nameText = ` ${normalizeSearchText(`${name} ${brand ?? ''}`)}`;
  if (query.split(' ').every((word) => nameText.includes(` ${word}`))) return true;
  return [code, barcode].some((text) => normalizeSearchText(text ?? '').includes(query));
}

/** A search leaves only the matching products, under their headings. */
export function listFormRows(visibleQuestions: readonly Question[], searchText = ''): FormRow[] {
  const query = normalizeSearchText(searchText);
  const isSearching = query !== '';
  return visibleQuestions.flatMap((question, index): FormRow[] => {
    const questionFields = { key: question.id, question, number: index + 1 };
    if (!question.products) return isSearching ? [] : [{ kind: 'question', ...questionFields }];
    const productRows = question.products
      .filter((product) => !isSearching || matchesQuery(product, query))
      .map((product): ProductRow => {
        return { kind: 'product', key: getFieldKey(question.id, product.id), question, product };
      });
    return productRows.length > 0 ? [{ kind: 'heading', ...questionFields }, ...productRows] : [];
  });
}
