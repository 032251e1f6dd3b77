import { describe, expect, it } from 'vitest';
import { findPreviousAnswers, isUnusualPrice } from './previous-answers';

describe('findPreviousAnswers', () => {
  const target = { visitId: 'current', storeId: 's', templateId: 't', planDate: '2027-01-13' };
  const buildCandidate = (fields) => ({
    ...target,
    visitId: 'earlier',
    submittedAt: '2027-01-13T10:00:00.000Z',
    ...fields,
  });

  it('returns the latest earlier candidate', () => {
    const candidates = ['2027-01-05', '2027-01-12', '2027-01-08'].map((planDate) =>
      buildCandidate({ planDate }),
    );

    expect(findPreviousAnswers(candidates, target)).toBe(candidates[1]);
  });

  it.each([
    { storeId: 'other' },
    { templateId: 'other' },
    { visitId: 'current' },
    { planDate: '2027-01-14' },
  ])('ignores a candidate with %o', (fields) => {
    expect(findPreviousAnswers([buildCandidate(fields)], target)).toBeUndefined();
  });

  it.each([
    [undefined, 'earlier'],
    ['2027-01-13T11:00:00.000Z', 'earlier'],
    ['2027-01-13T09:00:00.000Z', undefined],
  ])('on the same day, for submittedAt %s returns %s', (submittedAt, expectedVisitId) => {
    const previous = findPreviousAnswers([buildCandidate({})], { ...target, submittedAt });

    expect(previous?.visitId).toBe(expectedVisitId);
  });
});

describe('isUnusualPrice', () => {
  it.each([
    [30, 20, false],
    [30.01, 20, true],
    [10, 20, false],
    [9.99, 20, true],
    [1.05, 0.7, false],
    [0, 0, false],
  ])('for %d after %d is %s', (price, previousPrice, expected) => {
    expect(isUnusualPrice(price, previousPrice)).toBe(expected);
  });
});
