import type { ComponentProps } from 'react';
import { useLocalState, useSession } from '@/data/contexts';
import { useStoreName } from '@/data/stores';
import { EntryRow } from './entry-row';

type QueueRowProps = ComponentProps<typeof EntryRow>;

/** Reads the organization's store list, which only supervisors may download. */
function PlanningEntryRow({ storeId, ...props }: QueueRowProps & { storeId: string }) {
  return <EntryRow {...props} plannedStoreName={useStoreName(storeId)} />;
}

/** An `EntryRow` that also names the store of a visit or a recurring assignment. */
export function QueueRow(props: QueueRowProps) {
  const { record } = props.entry;
  const { role } = useSession().user;
  const copiedStoreName = useLocalState((state) => state.visitCopies.get(record.id)?.store.name);
  if (role === 'supervisor' && 'storeId' in record && !('visitId' in record)) {
    return <PlanningEntryRow {...props} storeId={record.storeId} />;
  }
  return <EntryRow {...props} plannedStoreName={copiedStoreName} />;
}
