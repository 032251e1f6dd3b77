import type { Store } from '@field-visit/domain';

export function getStoreSearchText({ name, chain, address, code }: Store): string {
  return [name, chain, address, code].join(' ');
}
