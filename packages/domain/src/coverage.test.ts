import { describe, expect, it } from 'vitest';
import { calculateCoverage, listPendingTemplateIds } from './coverage';

describe('calculateCoverage', () => {
  it('leaves cancelled visits out of both counts', () => {
    const statuses = ['checked_out', 'checked_out', 'in_progress', 'planned', 'cancelled'];

    const coverage = calculateCoverage(statuses.map((status) => ({ status })));

    expect(coverage).toEqual({ plannedCount: 4, visitedCount: 3, unplannedCount: 0, percent: 75 });
  });

  it('reports started unplanned visits beside coverage', () => {
    const coverage = calculateCoverage([
      { status: 'planned', isUnplanned: false },
      { status: 'checked_out', isUnplanned: true },
      { status: 'planned', isUnplanned: true },
    ]);

    expect(coverage).toEqual({ plannedCount: 1, visitedCount: 0, unplannedCount: 1, percent: 0 });
  });

  it('has no percentage when nothing is planned', () => {
    expect(calculateCoverage([]).percent).toBeNull();
  });
});

describe('listPendingTemplateIds', () => {
  it('lists the required templates that have no response', () => {
    const visit = { requiredTemplateIds: ['stock', 'price'] };

    expect(listPendingTemplateIds(visit, [{ templateId: 'stock' }])).toEqual(['price']);
  });
});
