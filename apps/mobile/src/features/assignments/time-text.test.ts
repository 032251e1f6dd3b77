import { isValidTimeText, normalizeTimeText } from './time-text';

describe('normalizeTimeText', () => {
  it.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['1430', '14:30'],
    ['9.30', '09:30'],
    ['00:00', '00:00'],
    [' ', null],
  ])('reads %j as %j', (text, expected) => {
    expect(normalizeTimeText(text)).toBe(expected);
  });
});

describe('isValidTimeText', () => {
  it.each(['24', '960', '9:3', 'noon'])('rejects %j', (text) => {
    expect(isValidTimeText(text)).toBe(false);
  });
});
