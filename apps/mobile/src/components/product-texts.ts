import type { QuestionProduct } from '@field-visit/domain';

export function getProductSearchText({ name, code, barcode, brand }: QuestionProduct): string {
  return [name, code, barcode, brand].join(' ');
}

/** A product row's subtitle. Undefined if the product has neither a code nor a barcode. */
export function describeProduct({ code, barcode }: QuestionProduct): string | undefined {
  return [code, barcode].filter(Boolean).join(' · ') || undefined;
}
