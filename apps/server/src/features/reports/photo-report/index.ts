import { Readable } from 'node:stream';
import type { FastifyBaseLogger } from 'fastify';
import sharp from 'sharp';
import type { MediaStorage } from '../../media/storage';
import { formatPeriod, type Report } from '../report';
import { getReportTotals, listChainCoverage } from '../summary';
import { drawCover } from './cover';
import { createDocument, joinParts } from './document';
import { drawPhotoPages, type PhotoLoader } from './pages';
import { listPhotos } from './photos';

const PHOTO_SIDE_PX = 800;
const JPEG_QUALITY = 70;

function createPhotoLoader(mediaStorage: MediaStorage, logger: FastifyBaseLogger): PhotoLoader {
  return (photo) =>
    sharp(mediaStorage.getFilePath(photo), { failOn: 'none' })
      .autoOrient()
      .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch((error: unknown) => {
        logger.warn({ mediaId: photo.id, err: error }, 'A photo could not be read for a report');
        return null;
      });
}

/** Every query finishes first. Pages are then drawn only as fast as the stream is read. */
export async function createPhotoReport(
  report: Report,
  mediaStorage: MediaStorage,
  logger: FastifyBaseLogger,
): Promise<Readable> {
  const photos = await listPhotos(report);
  const { locale, photoReport } = report.texts;
  const document = createDocument(joinParts([photoReport.title, formatPeriod(report)]), locale);
  drawCover(document, report, await getReportTotals(report), await listChainCoverage(report));
  const rows = drawPhotoPages(document, report, photos, createPhotoLoader(mediaStorage, logger));

  // pdfkit ignores backpressure, so its buffer is emptied between rows instead of being piped.
  async function* generateChunks() {
    while (!(await rows.next()).done) {
      while (document.readableLength > 0) yield document.read();
    }
    document.end();
    yield* document;
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
