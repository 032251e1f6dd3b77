import { buildTimeAxis } from './timeline-model';

const toMs = (time) => new Date(`2027-01-13T${time}`).getTime();

it.each([
  ['08:04', '15:45', ['08:00', '10:00', '12:00', '14:00', '16:00']],
  ['08:10', '09:20', ['08:00', '09:00', '10:00']],
  ['08:00', '08:00', ['08:00', '09:00']],
])('fits an axis of whole hours around %s to %s', (start, end, expectedTicks) => {
  const axis = buildTimeAxis([{ startMs: toMs(start), endMs: toMs(end) }]);

  expect(axis.ticksMs).toEqual(expectedTicks.map(toMs));
});
