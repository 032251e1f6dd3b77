import type { QuestionProduct } from './entities';

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/** Pads a GTIN to 14 digits, because scanners report a UPC-A code with or without a leading 0. */
function normalizeBarcode(barcode: string): string {
  const text = barcode.replace(/[\s-]/g, '').toUpperCase();
  return GTIN_PATTERN.test(text) ? text.padStart(GTIN_LENGTH, '0') : text;
}

/** Also compares the product's `code`, which some shelf labels print as a barcode. */
export function matchesBarcode({ barcode, code }: QuestionProduct, scannedCode: string): boolean {
  const expectedCode = normalizeBarcode(scannedCode);
  return [barcode, code].some((text) => text !== null && normalizeBarcode(text) === expectedCode);
}
