import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { useRuntime, useSettings, useUserRuntime } from '@/data/contexts';
import { DATA_SAVER_MODES, type Settings } from '@/data/settings';
import { useAction } from '@/data/use-action';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { RadioList } from '@/ui/option-group';
import { SettingRow } from './setting-row';

export function DataSaverRow() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { syncEngine } = useUserRuntime();
  const { dataSaver } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const selectMode = useAction(async (mode: Settings['dataSaver']) => {
    await settings.updateSettings({ dataSaver: mode });
    setIsOpen(false);
    void syncEngine.flush();
  });

  return (
    <>
      <SettingRow
        icon={Wifi}
        title={t('dataSaver.title')}
        value={t(`dataSaver.value.${dataSaver}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetHeading title={t('dataSaver.title')} message={t('dataSaver.message')} />
        <SaveError error={selectMode.error} />
        <RadioList
          label={t('dataSaver.title')}
          options={DATA_SAVER_MODES.map((value) => ({
            value,
            label: t(`dataSaver.option.${value}`),
          }))}
          value={dataSaver}
          onSelect={selectMode.run}
        />
      </BottomSheet>
    </>
  );
}
