import { listDistinct, type ImportPreview } from '@field-visit/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStatus } from '@/components/statuses';
import { useFormat } from '@/i18n/use-format';
import { TONE_COLORS } from '@/ui/colors';
import { Icon } from '@/ui/icon';
import { Divider, ListRow } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import type { Status } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useIsNarrow, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

// Longer figures would not fit a third of a small screen in the display style.
const MAX_DISPLAY_STYLE_COUNT = 999;

function CountTile({
  count,
  status,
  isCompact,
}: {
  count: number;
  status: Status;
  isCompact: boolean;
}) {
  const { colors } = useTheme();
  // A third of a narrow screen is too small for the longest label.
  const isNarrow = useIsNarrow();
  const { formatNumber } = useFormat();
  const { foreground, background } = TONE_COLORS[count > 0 ? status.tone : 'neutral'];
  return (
    <Column
      accessible
      aria-label={`${status.label}, ${formatNumber(count)}`}
      style={[styles.tile, !isNarrow && styles.equalTile, { backgroundColor: colors[background] }]}
    >
      <Text variant={isCompact ? 'heading' : 'display'} color={foreground}>
        {formatNumber(count)}
      </Text>
      <Row gap="xs">
        <Icon source={status.icon} size={14} color={foreground} />
        <Text variant="chip" color={foreground}>
          {status.label}
        </Text>
      </Row>
    </Column>
  );
}

interface PreviewSummaryProps {
  preview: ImportPreview;
  onEditColumns: (() => void) | undefined;
}

export function PreviewSummary({ preview, onEditColumns }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const { counts, columns, mapping, sheetName, sheetNames, routeCount } = preview;
  const tiles = [
    { count: counts.new, status: getStatus(t, 'new') },
    { count: counts.updated, status: getStatus(t, 'updated') },
    {
      count: counts.problem,
      status: { ...getStatus(t, 'problem'), label: t('imports.problemCountLabel') },
    },
  ];
  const isCompact = tiles.some(({ count }) => count > MAX_DISPLAY_STYLE_COUNT);
  const columnSummary = t(`imports.columns.${sheetNames.length > 1 ? 'sheetSummary' : 'summary'}`, {
    sheet: sheetName,
    used: listDistinct(Object.values(mapping).filter((index) => index !== null)).length,
    total: columns.length,
  });
  return (
    <>
      <Row gap="sm" align="stretch" style={styles.tiles}>
        {tiles.map((tile) => (
          <CountTile key={tile.status.label} {...tile} isCompact={isCompact} />
        ))}
      </Row>
      <ListRow
        title={t('imports.columns.title')}
        value={columnSummary}
        trailing={<Icon source={ChevronRight} color="textSecondary" />}
        onPress={onEditColumns}
      />
      {routeCount > 0 && (
        <ListRow
          title={t('imports.routes')}
          value={t('imports.routeCount', { count: routeCount })}
          hasDivider
        />
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', paddingVertical: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  equalTile: { flexBasis: 0 },
});
