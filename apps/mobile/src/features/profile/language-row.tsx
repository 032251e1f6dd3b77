import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/contexts';
import { LANGUAGE_SETTINGS, type Settings } from '@/data/settings';
import { LANGUAGES } from '@/i18n/languages';
import { OptionSheet } from '@/ui/select';
import { SettingRow } from './setting-row';

export function LanguageRow({ onSelect }: { onSelect: (language: Settings['language']) => void }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (setting: Settings['language']) =>
    setting === 'system' ? t('profile.systemLanguage') : LANGUAGES[setting].name;

  return (
    <>
      <SettingRow
        icon={Languages}
        title={t('profile.language')}
        value={getLabel(language)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={t('profile.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: getLabel(value) }))}
        value={language}
        onSelect={onSelect}
      />
    </>
  );
}
