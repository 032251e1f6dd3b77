import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

const { resolve: resolveModule } = createRequire(import.meta.url);

const FONT_PATHS = {
  regular: resolveModule('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolveModule('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

export const COLORS = {
  brand: '#0D3134',
  primary: '#FFD23C',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B2CCCA',
  text: '#0E2224',
  textSecondary: '#4D5F61',
  surface: '#F1F4F2',
  border: '#E0E6E3',
  success: '#14693B',
  warning: '#99420A',
};

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 40 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export type Document = PDFKit.PDFDocument;

export function createDocument(title: string, locale: string): Document {
  return new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: FONT_PATHS.regular,
    lang: locale,
    displayTitle: true,
    info: { Title: title, Creator: 'Field Visit' },
  });
}

interface LineOptions {
  x?: number;
  y: number;
  width?: number;
  size: number;
  weight?: keyof typeof FONT_PATHS;
  color?: keyof typeof COLORS;
  align?: 'left' | 'center' | 'right';
}

/** Draws one line, cut with an ellipsis if it is wider than `width`. */
export function drawLine(document: Document, text: string, options: LineOptions): void {
  const { x = PAGE.margin, y, width = CONTENT_WIDTH, size, align } = options;
  document
    .font(FONT_PATHS[options.weight ?? 'regular'])
    .fontSize(size)
    .fillColor(COLORS[options.color ?? 'text'])
    .text(text.replace(/\s+/g, ' '), x, y, { width, height: size * 1.5, ellipsis: true, align });
}

export function joinParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join('  ·  ');
}
