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
import { Text } from '@/ui/text';
import { useIsNarrow, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

// Longer figures would not fit a third of a small screen in the display style.
const MAX_DISPLAY_STYLE_COUNT = 999;

const TILE_STATUSES = ['new', 'updated', 'problem'] as const;

interface CountTileProps {
  status: (typeof TILE_STATUSES)[number];
  count: number;
  isCompact: boolean;
}

function CountTile({ status, count, isCompact }: CountTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  // A third of a narrow screen has no room for the icon beside the label.
  const isNarrow = useIsNarrow();
  const { icon, tone } = getStatus(t, status);
  const label = t(`imports.countLabel.${status}`);
  const { foreground, background } = TONE_COLORS[count > 0 ? tone : 'neutral'];
  return (
    <Column
      accessible
      aria-label={`${label}, ${formatNumber(count)}`}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text
        variant={isCompact ? 'heading' : 'display'}
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatNumber(count)}
      </Text>
      <Row gap="xs">
        {!isNarrow && <Icon source={icon} size={14} color={foreground} />}
        <Text variant="chip" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
          {label}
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
  const isCompact = TILE_STATUSES.some((status) => counts[status] > MAX_DISPLAY_STYLE_COUNT);
  const columnSummary = t(`imports.columns.${sheetNames.length > 1 ? 'sheetSummary' : 'summary'}`, {
    sheet: sheetName,
    used: listDistinct(Object.values(mapping).filter((index) => index !== null)).length,
    total: columns.length,
  });
  return (
    <>
      <Row gap="sm" align="stretch" style={styles.tiles}>
        {TILE_STATUSES.map((status) => (
          <CountTile key={status} status={status} count={counts[status]} isCompact={isCompact} />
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
  tiles: { paddingVertical: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
