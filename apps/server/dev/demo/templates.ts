import type { Question } from '@field-visit/domain';
import { deriveDemoId } from './ids';
import { DEMO_PRODUCTS } from './products';
import { DEMO_WEB_TEMPLATE } from './web-survey';

export type DemoQuestion = Pick<Question, 'id' | 'type' | 'label'> & Partial<Question>;

function buildTemplate(title: string, questions: DemoQuestion[]) {
  return { id: deriveDemoId(title), title, kind: 'native', questions };
}

export type DemoTemplate = ReturnType<typeof buildTemplate>;

const DISPLAY_CHECK = buildTemplate('Display check', [
  { id: 'isSetUp', type: 'yesno', label: 'Is the display set up?', required: true },
  {
    id: 'location',
    type: 'choice',
    label: 'Display location',
    required: true,
    options: ['End cap', 'Aisle', 'Checkout'],
  },
  {
    id: 'unitsSold',
    type: 'number',
    label: 'Units sold since last visit',
    required: true,
    min: 0,
    max: 999,
    zeroSalesFlag: true,
  },
  { id: 'promoPrice', type: 'price', label: 'Promo price', required: true },
  { id: 'displayPhoto', type: 'photo', label: 'Photo of the display', required: true },
]);

export const STOCK_COUNT = buildTemplate('Stock count', [
  { id: 'shelf', type: 'number', label: 'Units on the shelf', required: true, min: 0, max: 999 },
  { id: 'backroom', type: 'number', label: 'Cases in the back room', required: true, min: 0 },
  { id: 'isRestocked', type: 'yesno', label: 'Did you restock the shelf?', required: true },
]);

const PRICE_CHECK = buildTemplate('Price check', [
  {
    id: 'shelfPrice',
    type: 'price',
    label: 'Shelf price',
    required: true,
    products: DEMO_PRODUCTS,
  },
  { id: 'hasWrongTags', type: 'yesno', label: 'Are any price tags wrong?', required: true },
  {
    id: 'wrongTags',
    type: 'text',
    label: 'Which tags need fixing?',
    required: true,
    condition: { questionId: 'hasWrongTags', answer: true },
  },
]);

const COMPETITOR_WATCH = buildTemplate('Competitor watch', [
  {
    id: 'activity',
    type: 'choice',
    label: 'What are competitors running?',
    required: true,
    options: ['Nothing new', 'Price cut', 'Extra display', 'Tasting', 'New product'],
  },
  { id: 'notes', type: 'text', label: 'Anything else to report?' },
  { id: 'competitorPhoto', type: 'photo', label: 'Photo of the activity' },
]);

export const REQUIRED_DEMO_TEMPLATES = [STOCK_COUNT, DISPLAY_CHECK, PRICE_CHECK];
export const DEMO_TEMPLATES = [...REQUIRED_DEMO_TEMPLATES, COMPETITOR_WATCH, DEMO_WEB_TEMPLATE];
