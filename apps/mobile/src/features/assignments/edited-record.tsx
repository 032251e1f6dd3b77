import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/message-screen';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { AppBar } from '@/ui/headers';
import { PendingScreen } from './planning-data';

/** A form keeps the version that it opened with, so that a concurrent edit is a conflict. */
export function useFirstDefined<Value extends object>(value: Value | undefined) {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) setFirstValue(value);
  return firstValue;
}

interface MissingRecordScreenProps {
  appBarTitle: string;
  query: SnapshotQuery<unknown>;
  title: string;
  message: string;
}

/** Replaces an editor while `query` loads, or when its snapshot lacks an editable record. */
export function MissingRecordScreen({ appBarTitle, query, ...texts }: MissingRecordScreenProps) {
  const { t } = useTranslation();
  const appBar = { navigation: 'close', title: appBarTitle } as const;
  if (query.snapshot) return <MessageScreen appBar={appBar} icon={CalendarX} {...texts} />;
  const errorTitle = t('assignments.errorTitle');
  return <PendingScreen header={<AppBar {...appBar} />} errorTitle={errorTitle} query={query} />;
}
