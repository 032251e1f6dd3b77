import { createHash } from 'node:crypto';
import { joinPlanParts, splitPlan, type Plan, type PlanDelta } from '@field-visit/domain';

// 48 bits. The ETag holds one hash per part, and travels with every request.
const PART_HASH_LENGTH = 8;

function hashPart(name: string, part: Plan): string {
  const hash = createHash('sha1').update(name).update(JSON.stringify(part)).digest('base64url');
  return hash.slice(0, PART_HASH_LENGTH);
}

/** The ETag lists the hashes of the plan's parts, so `previousEtag` says which the caller holds. */
export function buildPlanDelta(plan: Plan, previousEtag = ''): { etag: string; delta: PlanDelta } {
  const previousHashes = new Set(previousEtag.split(/[".]/));
  const parts = [...splitPlan(plan)].map(([name, part]) => ({
    name,
    part,
    hash: hashPart(name, part),
  }));
  const hashes = parts.map(({ hash }) => hash).sort();
  const changedParts = parts.filter(({ hash }) => !previousHashes.has(hash));
  const unchangedParts = parts.filter(({ hash }) => previousHashes.has(hash));
  return {
    etag: `W/"${hashes.join('.')}"`,
    delta: {
      ...joinPlanParts(changedParts.map(({ part }) => part)),
      unchangedParts: unchangedParts.map(({ name }) => name),
    },
  };
}
