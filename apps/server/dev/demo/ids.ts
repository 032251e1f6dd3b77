import { createHash } from 'node:crypto';

/** A stable id for a demo record, so that seeding again addresses the same rows. */
export function deriveDemoId(name: string): string {
  const hex = createHash('md5').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');
}

/** A stable integer from 0 to `count - 1`. */
export function deriveDemoNumber(name: string, count: number): number {
  return createHash('md5').update(name).digest().readUInt32BE() % count;
}
