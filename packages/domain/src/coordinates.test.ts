import { expect, it } from 'vitest';
import { parseCoordinatePair } from './coordinates';

it.each([
  '19.39412, -99.15571',
  '19.39412,-99.15571',
  '19,39412; -99,15571',
  '19,39412, -99,15571',
  ' (19.39412 −99.15571) ',
])('parses the coordinate pair %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 19.39412, lng: -99.15571 });
});

it.each(['', '19,39', '19.39412', '-99.15571, 19.39412', '19.3, 181.0', 'Narvarte'])(
  'finds no coordinate pair in %j',
  (text) => {
    expect(parseCoordinatePair(text)).toBeUndefined();
  },
);
