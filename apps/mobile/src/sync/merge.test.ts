import { buildAttendance, buildStore } from '@field-visit/domain/test';
import { mergeRecords } from './merge';

const SNAPSHOT_COUNTER = 10;

function mergeNames({ entry, acknowledgement }) {
  const store = buildStore({ name: 'Server' });
  const change = {
    table: 'stores',
    op: 'upsert',
    record: { ...store, name: 'Local' },
    sequenceNumber: 1,
  };
  const toCollection = (fields) => new Map(fields ? [['key', { ...change, ...fields }]] : []);
  const local = { outbox: toCollection(entry), acknowledged: toCollection(acknowledgement) };
  return mergeRecords('stores', [store], SNAPSHOT_COUNTER, local).map(({ name }) => name);
}

describe('mergeRecords', () => {
  it.each([
    ['is queued', { entry: { delivery: { state: 'queued' } } }, 'Local'],
    ['was rejected', { entry: { delivery: { state: 'rejected' } } }, 'Server'],
    [
      'was acknowledged after the request',
      { acknowledgement: { acknowledgedAtCounter: 11 } },
      'Local',
    ],
    [
      'was acknowledged before the request',
      { acknowledgement: { acknowledgedAtCounter: 10 } },
      'Server',
    ],
  ])('when a plan edit %s, shows the expected version', (_condition, local, expectedName) => {
    expect(mergeNames(local)).toEqual([expectedName]);
  });

  it('keeps showing a rejected capture', () => {
    const record = buildAttendance();
    const entry = {
      table: 'attendances',
      op: 'upsert',
      record,
      sequenceNumber: 1,
      delivery: { state: 'rejected' },
    };
    const local = { outbox: new Map([['key', entry]]), acknowledged: new Map() };

    expect(mergeRecords('attendances', [], SNAPSHOT_COUNTER, local)).toEqual([record]);
  });
});
