import { closestLocale, type Locale } from '@frutear/core/locale';
import { useLocales } from 'expo-localization';
import { usePreferencesStore } from '../stores/preferences';

/** The locale chosen in Settings, or the closest match to the device's. */
export function useAppLocale(): Locale {
  const [deviceLocale] = useLocales();
  const language = usePreferencesStore((state) => state.language);
  return language === 'device' ? closestLocale(deviceLocale.languageTag) : language;
}
