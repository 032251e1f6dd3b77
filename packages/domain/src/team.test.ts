import { describe, expect, it } from 'vitest';
import { isCheckInOverdue } from './team';

describe('isCheckInOverdue', () => {
  it.each([
    ['08:30', '2027-01-13T08:45', false],
    ['08:30', '2027-01-13T08:46', true],
    [null, '2027-01-13T22:00', false],
    [null, '2027-01-14T08:00', true],
  ])('for plannedTime %s at %s is %s', (plannedTime, now, expected) => {
    expect(isCheckInOverdue({ planDate: '2027-01-13', plannedTime }, new Date(now))).toBe(expected);
  });
});
