import { useState } from 'react';
import { useRuntime, useSettings } from '@/data/contexts';
import { useOnForeground } from '@/data/use-app-state';
import { selectLocale, type AppLocale } from '@/i18n/languages';

export function useLocale(): AppLocale {
  const { listLanguageTags } = useRuntime().services;
  const { language } = useSettings();
  const [deviceTags, setDeviceTags] = useState(listLanguageTags);
  // Android keeps the app running when the phone's language changes.
  useOnForeground(() => setDeviceTags(listLanguageTags()));
  return selectLocale(language, deviceTags);
}
