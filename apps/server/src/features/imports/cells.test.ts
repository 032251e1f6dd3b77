import { describe, expect, it } from 'vitest';
import { readCode } from './cells';
import { readPosition, readRadiusM } from './geofence-cells';
import { readPlannedTime, readWeekdays } from './schedule-cells';

function buildProblem(code) {
  return expect.objectContaining({ problem: expect.objectContaining({ code }) });
}

describe('readPosition', () => {
  it.each([
    { lat: '19.5', lng: '-99.25' },
    { lat: '19,5', lng: '−99,250' },
    { lat: '19.5° N', lng: '99.25° O' },
    { lat: `19°30'00"N`, lng: `99°15'0"W` },
    { lat: '1.95E+01', lng: '-9.925e1' },
    { coordinates: '19.5, -99.25' },
  ])('reads %j', (cells) => {
    expect(readPosition(cells)).toEqual({ lat: 19.5, lng: -99.25 });
  });

  it.each([
    ['missing', { lng: '-99.25' }],
    ['missing', { lat: '0', lng: '0' }],
    ['out_of_range', { lat: '-99.25', lng: '19.5' }],
    ['invalid', { lat: '19.394.120', lng: '-99.25' }],
    ['invalid', { lat: '19.5 W', lng: '-99.25' }],
  ])('reports %s for %j', (code, cells) => {
    expect(() => readPosition(cells)).toThrow(buildProblem(code));
  });
});

it.each([
  ['150', 150],
  ['150,0', 150],
  ['150 m', 150],
  ['1.000', 1000],
  ['1,000', 1000],
  ['1 000', 1000],
])('reads the radius %j as %d m', (text, expectedRadiusM) => {
  expect(readRadiusM({ radiusM: text })).toBe(expectedRadiusM);
});

it('refuses a code that Excel has saved in scientific notation', () => {
  expect(() => readCode({ barcode: '7,50106E+12' }, 'barcode', 64)).toThrow(
    buildProblem('scientific_notation'),
  );
});

describe('readWeekdays', () => {
  it.each([
    ['Mon, Thu', [1, 4]],
    ['Tuesdays and Fridays', [2, 5]],
    ['de lunes a viernes', [1, 2, 3, 4, 5]],
    ['Miércoles y sábado', [3, 6]],
    ['Lun-Mié-Vie', [1, 3, 5]],
    ['2ª e quinta-feira', [1, 4]],
    ['Sat - Mon', [1, 6, 7]],
  ])('reads %j', (text, expectedWeekdays) => {
    expect(readWeekdays({ weekdays: text })).toEqual(expectedWeekdays);
  });

  it.each(['M', '1', 'someday'])('refuses %j', (text) => {
    expect(() => readWeekdays({ weekdays: text })).toThrow(buildProblem('invalid'));
  });
});

it.each([
  ['9:30', '09:30'],
  ['09:30:00', '09:30'],
  ['9h30', '09:30'],
  ['2:30 p. m.', '14:30'],
  ['12 AM', '00:00'],
])('reads the time %j as %s', (text, expectedTime) => {
  expect(readPlannedTime({ plannedTime: text })).toBe(expectedTime);
});
