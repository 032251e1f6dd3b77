import { describe, expect, it } from 'vitest';
import { createBatcher } from './batcher';

describe('createBatcher', () => {
  it('joins the calls of one turn', async () => {
    const callInBatch = createBatcher(async (inputs) => inputs.join('+'));

    expect(await Promise.all([callInBatch('a'), callInBatch('b')])).toEqual(['a+b', 'a+b']);
  });

  it('starts a new batch after a failed one', async () => {
    const callInBatch = createBatcher(
      async ([input]) => input ?? Promise.reject(new Error('No input')),
    );
    await callInBatch(undefined).catch(() => undefined);

    expect(await callInBatch('a')).toBe('a');
  });
});
