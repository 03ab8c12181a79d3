import { closestLocale, type Locale } from '@frutear/core/locale';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { accountTexts } from './texts/account';
import { commonTexts } from './texts/common';
import { errorTexts } from './texts/errors';
import { guidanceTexts } from './texts/guidance';
import { mapTexts } from './texts/map';
import { messageTexts } from './texts/messages';
import { plannerTexts } from './texts/planner';
import { safetyTexts } from './texts/safety';
import { signInTexts } from './texts/signIn';
import { speciesTexts } from './texts/species';
import { togetherTexts } from './texts/together';
import { treeTexts } from './texts/tree';
import { walkTexts } from './texts/walk';

function buildResources(locale: Locale) {
  return {
    translation: {
      ...accountTexts[locale],
      ...commonTexts[locale],
      errors: errorTexts[locale],
      guidance: guidanceTexts[locale],
      map: mapTexts[locale],
      messages: messageTexts[locale],
      planner: plannerTexts[locale],
      safety: safetyTexts[locale],
      signIn: signInTexts[locale],
      species: speciesTexts[locale],
      together: togetherTexts[locale],
      tree: treeTexts[locale],
      walk: walkTexts[locale],
    },
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: ReturnType<typeof buildResources>;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: buildResources('en'), 'pt-BR': buildResources('pt-BR') },
  // React renders the result as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function getLocale(): Locale {
  return closestLocale(i18next.language);
}

export function setLocale(locale: Locale) {
  void i18next.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = locale;
}
