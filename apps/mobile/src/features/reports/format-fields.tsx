import type { ReportFile } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from '@/ui/choice-rows';
import { SectionHeader } from '@/ui/headers';
import { SegmentedControl } from '@/ui/option-group';

const TABLES = ['visits', 'answers', 'alerts'] as const;

interface FormatFieldsProps {
  file: ReportFile;
  onChange: (file: ReportFile) => void;
}

export function FormatFields({ file, onChange }: FormatFieldsProps) {
  const { t } = useTranslation();
  const isCsv = file.endsWith('.csv');
  return (
    <View>
      <SectionHeader title={t('reports.format')} />
      <RadioRow
        title={t('reports.workbookTitle')}
        subtitle={t('reports.workbookSubtitle')}
        isChecked={file === 'workbook.xlsx'}
        onPress={() => onChange('workbook.xlsx')}
      />
      <RadioRow
        title={t('reports.photosTitle')}
        subtitle={t('reports.photosSubtitle')}
        isChecked={file === 'photos.pdf'}
        hasDivider
        onPress={() => onChange('photos.pdf')}
      />
      <RadioRow
        title={t('reports.csvTitle')}
        subtitle={t('reports.csvSubtitle')}
        isChecked={isCsv}
        hasDivider
        onPress={() => onChange(isCsv ? file : 'visits.csv')}
      />
      {isCsv && (
        <SegmentedControl<ReportFile>
          label={t('reports.table')}
          options={TABLES.map((name) => ({ value: `${name}.csv`, label: t(`reports.${name}`) }))}
          value={file}
          onSelect={onChange}
        />
      )}
    </View>
  );
}
