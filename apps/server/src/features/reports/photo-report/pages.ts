import { groupBy } from '@field-visit/domain';
import { formatPeriod, type Report } from '../report';
import { COLORS, CONTENT_WIDTH, drawLine, joinParts, PAGE, type Document } from './document';
import type { Photo } from './photos';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 12;
const PHOTO_WIDTH = (CONTENT_WIDTH + COLUMN_GAP) / COLUMN_COUNT - COLUMN_GAP;
const PHOTO_HEIGHT = 190;
const ROW_HEIGHT = PHOTO_HEIGHT + 50;
const STORE_HEADER_HEIGHT = 44;
const FOOTER_Y = PAGE.height - 34;

/** Resolves to null if the photo's file cannot be read. */
export type PhotoLoader = (photo: Photo) => Promise<Buffer | null>;

function drawStoreHeader(document: Document, photo: Photo, y: number): void {
  const box = { x: PAGE.margin + 12, width: CONTENT_WIDTH - 12 };
  const details = joinParts([photo.chain, photo.storeCode, photo.address]);
  document.roundedRect(PAGE.margin, y + 3, 4, 29, 2).fill(COLORS.primary);
  drawLine(document, photo.storeName, { ...box, y: y + 1, size: 14, weight: 'bold' });
  drawLine(document, details, { ...box, y: y + 21, size: 9, color: 'textSecondary' });
}

/** Draws the photos by store, and yields after each row so that the caller can send it. */
export async function* drawPhotoPages(
  document: Document,
  report: Report,
  photos: Photo[],
  loadPhoto: PhotoLoader,
): AsyncGenerator<void> {
  const { locale, photoReport } = report.texts;
  const footerText = joinParts([photoReport.title, formatPeriod(report)]);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: 'UTC',
  });
  let pageNumber = 1;
  let y = PAGE.height;

  function startPage(): void {
    document.addPage();
    pageNumber += 1;
    y = PAGE.margin;
    const footer = { y: FOOTER_Y, size: 8, color: 'textSecondary' } as const;
    drawLine(document, footerText, footer);
    drawLine(document, String(pageNumber), { ...footer, align: 'right' });
  }

  function drawPhoto(photo: Photo, image: Buffer | null, x: number): void {
    const line = { x, width: PHOTO_WIDTH, size: 9, color: 'textSecondary' } as const;
    const time = timeFormat.format(new Date(`${photo.localTime.replace(' ', 'T')}Z`));
    document.save().roundedRect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT, 8).clip();
    document.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.surface);
    if (image) {
      document.image(image, x, y, {
        fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
        align: 'center',
        valign: 'center',
      });
    } else {
      const middle = { y: y + PHOTO_HEIGHT / 2, align: 'center' } as const;
      drawLine(document, photoReport.unavailablePhoto, { ...line, ...middle });
    }
    document.restore();
    drawLine(document, time, { ...line, y: y + PHOTO_HEIGHT + 5, color: 'text' });
    drawLine(document, photo.promoterName, { ...line, y: y + PHOTO_HEIGHT + 17 });
    drawLine(document, photo.questionLabel ?? '', { ...line, y: y + PHOTO_HEIGHT + 29 });
  }

  for (const storePhotos of groupBy(photos, ({ storeId }) => storeId).values()) {
    for (const [index, firstPhoto] of storePhotos.entries()) {
      if (index % COLUMN_COUNT !== 0) continue;
      const isFirstRow = index === 0;
      const isPageFull = y + ROW_HEIGHT + (isFirstRow ? STORE_HEADER_HEIGHT : 0) > FOOTER_Y;
      if (isPageFull) startPage();
      if (isFirstRow) document.outline.addItem(firstPhoto.storeName);
      if (isFirstRow || isPageFull) {
        drawStoreHeader(document, firstPhoto, y);
        y += STORE_HEADER_HEIGHT;
      }
      const row = storePhotos.slice(index, index + COLUMN_COUNT);
      const images = await Promise.all(row.map(loadPhoto));
      for (const [column, photo] of row.entries()) {
        drawPhoto(photo, images[column] ?? null, PAGE.margin + column * (PHOTO_WIDTH + COLUMN_GAP));
      }
      y += ROW_HEIGHT;
      yield;
    }
  }
}
