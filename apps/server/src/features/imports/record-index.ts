import { listDistinct, normalizeSearchText } from '@field-visit/domain';
import { RowError } from './cells';

// Keeps matching linear when thousands of records share a description.
const MAX_BUCKET_SIZE = 20;

/** What a row is matched on. */
export interface Identity {
  identifiers: (string | null)[];
  description: (string | null)[];
}

/** Excel drops leading zeros when it saves a file again, so 42 does not contradict 0042. */
function isSameCode(first: string, second: string): boolean {
  const normalizeCode = (code: string) => code.toLowerCase().replace(/^0+/, '');
  return normalizeCode(first) === normalizeCode(second);
}

/** The code to store: the row's, unless it is blank or only another spelling of the stored one. */
export function mergeCode(code: string | null, storedCode: string | null): string | null {
  return code === null || (storedCode !== null && isSameCode(code, storedCode)) ? storedCode : code;
}

function listIdentifierKeys({ identifiers }: Identity): string[] {
  return identifiers.flatMap((code, index) => (code ? [`${index} ${code.toLowerCase()}`] : []));
}

function buildDescriptionKey({ description }: Identity): string {
  return JSON.stringify(description.map((text) => normalizeSearchText(text ?? '')));
}

function hasCompatibleIdentifiers(first: Identity, second: Identity): boolean {
  return first.identifiers.every((code, index) => {
    const otherCode = second.identifiers[index];
    return !code || !otherCode || isSameCode(code, otherCode);
  });
}

/** Finds the record that a row describes: by identifier, and otherwise by description. */
export function createRecordIndex<Item>() {
  const buckets = new Map<string, { item: Item; identity: Identity }[]>();
  const getBucket = (key: string) => buckets.get(key) ?? [];

  return {
    addItem(item: Item, identity: Identity): void {
      for (const key of [...listIdentifierKeys(identity), buildDescriptionKey(identity)]) {
        const bucket = getBucket(key);
        const isListed = bucket.some((entry) => entry.item === item);
        if (!isListed && bucket.length < MAX_BUCKET_SIZE) bucket.push({ item, identity });
        buckets.set(key, bucket);
      }
    },

    findItem(identity: Identity): Item | undefined {
      const identifierMatches = listIdentifierKeys(identity).flatMap(getBucket);
      const descriptionMatches = getBucket(buildDescriptionKey(identity)).filter((entry) =>
        hasCompatibleIdentifiers(identity, entry.identity),
      );
      const matches = identifierMatches.length > 0 ? identifierMatches : descriptionMatches;
      const [item, otherItem] = listDistinct(matches.map((entry) => entry.item));
      if (otherItem) throw new RowError({ code: 'ambiguous_match' });
      return item;
    },
  };
}
