import { describe, expect, it } from 'vitest';
import { buildQuestionProduct } from '../test/builders';
import { matchesBarcode } from './barcodes';

describe('matchesBarcode', () => {
  it.each([
    [{ barcode: '036000291452' }, '0036000291452', true],
    [{ barcode: '0036000291452' }, '036000291452', true],
    [{ barcode: '7 501234 567893' }, '7501234567893', true],
    [{ code: 'POM-101' }, 'pom-101', true],
    [{ barcode: '7501234567893' }, '501234567893', false],
    [{ code: '42' }, '0042', false],
  ])('for a product with %o and the scan %s is %s', (fields, scannedCode, expected) => {
    expect(matchesBarcode(buildQuestionProduct(fields), scannedCode)).toBe(expected);
  });
});
