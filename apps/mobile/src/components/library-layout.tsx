import { router } from 'expo-router';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { PageHeader } from '@/ui/headers';
import { SegmentedControl } from '@/ui/option-group';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Column } from '@/ui/stack';
import { GUTTER, spacing } from '@/ui/tokens';
import { ProfileButton } from './profile-button';
import { SnapshotPlaceholder } from './snapshot-placeholder';

const SECTIONS = ['stores', 'surveys', 'products'] as const;
type LibrarySection = (typeof SECTIONS)[number];

const SECTION_PATHS: Record<LibrarySection, string> = {
  stores: '/library',
  surveys: '/library/surveys',
  products: '/library/products',
};

interface LibraryLayoutProps {
  section: LibrarySection;
  query: SnapshotQuery<unknown>;
  errorTitle: string;
  /** The section's counts, such as "148 stores, 4 chains". */
  overline: string;
  /** Omit while there is nothing to search. */
  search?: ComponentProps<typeof SearchField>;
}

/** The `Screen` of a Library section. `children`, its list and `ActionBar`, need a snapshot. */
export function LibraryLayout({
  section,
  query,
  errorTitle,
  overline,
  search,
  children,
}: PropsWithChildren<LibraryLayoutProps>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader
        overline={query.snapshot ? overline : t(`library.section.${section}`)}
        title={t('library.title')}
        trailing={<ProfileButton />}
      />
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label={t('library.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`library.section.${value}`) }))}
          value={section}
          onSelect={(value) => {
            if (value !== section) router.replace(SECTION_PATHS[value]);
          }}
        />
        {query.snapshot && search && <SearchField {...search} />}
      </Column>
      {query.snapshot ? children : <SnapshotPlaceholder errorTitle={errorTitle} query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
