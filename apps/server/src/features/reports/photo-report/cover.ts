import { formatPeriod, type Report } from '../report';
import type { ChainCoverage, ReportTotals } from '../summary';
import { COLORS, CONTENT_WIDTH, drawLine, joinParts, PAGE, type Document } from './document';

const MAX_CHAIN_COUNT = 7;
const CHAIN_ROW_HEIGHT = 26;
const METRIC_GAP = 10;

interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
}

function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

function drawBar(document: Document, percent: number | null, { x, y, width, height }: Bar): void {
  document.roundedRect(x, y, width, height, height / 2).fill(COLORS.border);
  if (!percent) return;
  const filledWidth = Math.max(height, (width * percent) / 100);
  document.roundedRect(x, y, filledWidth, height, height / 2).fill(COLORS.success);
}

function drawTitle(document: Document, report: Report): void {
  const { summary, photoReport } = report.texts;
  const scope = [report.chain || summary.allChains, report.promoterName ?? summary.allPromoters];
  document.rect(0, 0, PAGE.width, 280).fill(COLORS.brand);
  document.roundedRect(PAGE.margin, 122, 48, 6, 3).fill(COLORS.primary);
  drawLine(document, photoReport.title, { y: 142, size: 40, weight: 'bold', color: 'onBrand' });
  drawLine(document, formatPeriod(report), { y: 198, size: 17, color: 'onBrand' });
  drawLine(document, joinParts(scope), { y: 226, size: 12, color: 'onBrandSecondary' });
}

function drawTotals(document: Document, { texts }: Report, totals: ReportTotals): void {
  const formatCount = (count: number) => count.toLocaleString(texts.locale);
  const description = texts.photoReport.describeCoverage(
    formatCount(totals.visitedCount),
    formatCount(totals.plannedCount),
  );
  drawLine(document, texts.summary.coverage, { y: 314, size: 13, weight: 'bold' });
  drawLine(document, formatPercent(totals.percent), { y: 330, size: 48, weight: 'bold' });
  drawLine(document, description, { y: 364, size: 12, color: 'textSecondary', align: 'right' });
  drawBar(document, totals.percent, { x: PAGE.margin, y: 394, width: CONTENT_WIDTH, height: 10 });

  const names = ['visitedCount', 'unplannedCount', 'visitedStoreCount', 'photoCount'] as const;
  const tileWidth = (CONTENT_WIDTH + METRIC_GAP) / names.length - METRIC_GAP;
  for (const [index, name] of names.entries()) {
    const tileX = PAGE.margin + index * (tileWidth + METRIC_GAP);
    const box = { x: tileX + 12, width: tileWidth - 16 };
    document.roundedRect(tileX, 428, tileWidth, 68, 10).fill(COLORS.surface);
    drawLine(document, formatCount(totals[name]), { ...box, y: 439, size: 22, weight: 'bold' });
    drawLine(document, texts.summary[name], { ...box, y: 471, size: 9, color: 'textSecondary' });
  }
}

function drawChains(document: Document, { texts }: Report, chains: ChainCoverage[]): void {
  drawLine(document, texts.photoReport.coverageByChain, { y: 530, size: 13, weight: 'bold' });
  for (const [index, { chain, percent, visitedCount, plannedCount }] of chains.entries()) {
    const y = 562 + index * CHAIN_ROW_HEIGHT;
    const figure = { y, size: 11, align: 'right' } as const;
    drawLine(document, chain ?? texts.photoReport.noChain, { y, size: 11, width: 170 });
    drawBar(document, percent, { x: 220, y: y + 4, width: 200, height: 6 });
    drawLine(document, `${visitedCount} / ${plannedCount}`, {
      ...figure,
      width: CONTENT_WIDTH - 48,
      color: 'textSecondary',
    });
    drawLine(document, formatPercent(percent), { ...figure, weight: 'bold' });
  }
}

export function drawCover(
  document: Document,
  report: Report,
  totals: ReportTotals,
  chains: ChainCoverage[],
): void {
  const { noPhotos, describePendingFiles } = report.texts.photoReport;
  drawTitle(document, report);
  drawTotals(document, report, totals);
  if (chains.length > 0) drawChains(document, report, chains.slice(0, MAX_CHAIN_COUNT));
  if (totals.photoCount === 0) {
    drawLine(document, noPhotos, { y: 768, size: 10, color: 'textSecondary' });
  }
  if (totals.pendingFileCount > 0) {
    const note = describePendingFiles(totals.pendingFileCount);
    drawLine(document, note, { y: 786, size: 10, color: 'warning' });
  }
}
