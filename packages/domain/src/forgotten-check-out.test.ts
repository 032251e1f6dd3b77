import { describe, expect, it } from 'vitest';
import { buildAttendance, buildCheckOut, buildMediaItem, buildSample } from '../test/builders';
import { findForgottenCheckOut } from './forgotten-check-out';

const TODAY = '2027-01-13';

function buildTimestamp(time, date = '2027-01-12') {
  return new Date(`${date}T${time}`).toISOString();
}

function buildCaptures(fields = {}) {
  const attendances = [buildAttendance({ at: buildTimestamp('11:00') })];
  return { attendances, permanenceSamples: [], responses: [], mediaItems: [], ...fields };
}

describe('findForgottenCheckOut', () => {
  it('returns nothing for a visit that was opened today', () => {
    expect(findForgottenCheckOut(buildCaptures(), '2027-01-12')).toBeUndefined();
  });

  it('returns nothing for a closed visit', () => {
    const attendances = [...buildCaptures().attendances, buildCheckOut()];

    expect(findForgottenCheckOut(buildCaptures({ attendances }), TODAY)).toBeUndefined();
  });

  it.each([
    ['the check-in when nothing follows it', {}, '11:00'],
    ['a sample', { permanenceSamples: [buildSample({ at: buildTimestamp('11:20') })] }, '11:20'],
    ['a response', { responses: [{ submittedAt: buildTimestamp('11:25') }] }, '11:25'],
    ['a file', { mediaItems: [buildMediaItem({ capturedAt: buildTimestamp('11:30') })] }, '11:30'],
  ])('uses the time of %s', (_description, fields, expectedTime) => {
    const { lastActivityAt } = findForgottenCheckOut(buildCaptures(fields), TODAY);

    expect(lastActivityAt).toBe(buildTimestamp(expectedTime));
  });

  it.each([
    [
      'what follows a sample outside the geofence',
      {
        permanenceSamples: [buildSample({ at: buildTimestamp('19:00'), inside: false })],
        responses: [{ submittedAt: buildTimestamp('19:05') }],
      },
    ],
    ['a later day', { permanenceSamples: [buildSample({ at: buildTimestamp('08:00', TODAY) })] }],
    ['an earlier pair', { responses: [{ submittedAt: buildTimestamp('09:00') }] }],
  ])('ignores %s', (_description, fields) => {
    const { lastActivityAt } = findForgottenCheckOut(buildCaptures(fields), TODAY);

    expect(lastActivityAt).toBe(buildTimestamp('11:00'));
  });
});
