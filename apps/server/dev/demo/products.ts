import { NOT_ON_SHELF, type ProductAnswers, type QuestionProduct } from '@field-visit/domain';
import { deriveDemoId, deriveDemoNumber } from './ids';

const BRANDS = [
  {
    brand: 'Pomela',
    flavours: ['Orange', 'Mango', 'Guava', 'Apple'],
    sizes: { '1 L': 32, '330 ml': 14 },
  },
  {
    brand: 'Brisal',
    flavours: ['Lime', 'Natural', 'Grapefruit', 'Berry'],
    sizes: { '600 ml': 16, '1.5 L': 24 },
  },
  {
    brand: 'Tamora',
    flavours: ['Hibiscus', 'Peach', 'Lemon', 'Green Tea'],
    sizes: { '355 ml': 21, '1 L': 38 },
  },
  {
    brand: 'Nubela',
    flavours: ['Oat', 'Almond', 'Coconut', 'Soy'],
    sizes: { '1 L': 46, '250 ml': 17 },
  },
  {
    brand: 'Voltio',
    flavours: ['Original', 'Citrus', 'Zero', 'Tropical'],
    sizes: { '473 ml': 35, '250 ml': 22 },
  },
];

/** An EAN-13 with the prefix 200, which is reserved for in-store use and names no real product. */
function buildBarcode(serialNumber: number): string {
  const digits = `200417${String(serialNumber).padStart(6, '0')}`;
  const checksum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

const CATALOG = BRANDS.flatMap(({ brand, flavours, sizes }) =>
  Object.entries(sizes).flatMap(([size, listPrice]: [string, number]) =>
    flavours.map((flavour) => ({ brand, name: `${brand} ${flavour} ${size}`, listPrice })),
  ),
);

export const DEMO_PRODUCTS: QuestionProduct[] = CATALOG.map(({ brand, name }, index) => ({
  id: deriveDemoId(name),
  name,
  code: `${brand.slice(0, 3).toUpperCase()}-${101 + index}`,
  barcode: buildBarcode(101 + index),
  brand,
}));

/** A store keeps its own prices. At each visit a few have moved and a few products are missing. */
export function buildPriceAnswers(visit: { id: string; storeId: string }): ProductAnswers {
  const answers: ProductAnswers = {};
  for (const { name, listPrice } of CATALOG) {
    const storePrice = listPrice + deriveDemoNumber(`${visit.storeId}/${name}`, 5) / 2;
    const variant = deriveDemoNumber(`${visit.id}/${name}`, 24);
    const priceChange = [-1.5, 1, 2][variant] ?? 0;
    answers[deriveDemoId(name)] = variant === 3 ? NOT_ON_SHELF : storePrice + priceChange;
  }
  return answers;
}
