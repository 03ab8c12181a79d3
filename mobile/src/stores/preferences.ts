import type { Locale } from '@frutear/core/locale';
import { createDeviceStore } from './persistence';

export type LanguageSetting = Locale | 'device';

export const usePreferencesStore = createDeviceStore<{ language: LanguageSetting }>('preferences', {
  language: 'device',
});

export function setLanguage(language: LanguageSetting) {
  usePreferencesStore.setState({ language });
}
