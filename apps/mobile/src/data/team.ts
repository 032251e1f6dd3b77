import type { User } from '@field-visit/domain';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useSnapshot } from './use-snapshot';

const TEAM_RESOURCE: SnapshotResource<{ users: User[] }> = {
  key: 'team',
  getPath: () => '/team',
  expectedField: 'users',
  retention: 'permanent',
};

const NO_USERS: User[] = [];

/** The supervisor and their direct reports, by name, disabled accounts included. */
export function useTeam() {
  const query = useSnapshot(TEAM_RESOURCE);
  return { query, users: query.snapshot?.body.users ?? NO_USERS };
}
