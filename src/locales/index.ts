// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import actions from './en/actions.json';
import agenda from './en/agenda.json';
import archive from './en/archive.json';
import auth from './en/auth.json';
import callings from './en/callings.json';
import common from './en/common.json';
import home from './en/home.json';
import meetings from './en/meetings.json';
import recorder from './en/recorder.json';
import review from './en/review.json';
import sacrament from './en/sacrament.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sync from './en/sync.json';

const english = {
  actions,
  agenda,
  archive,
  auth,
  callings,
  common,
  home,
  meetings,
  recorder,
  review,
  sacrament,
  search,
  settings,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** The app's translator. Components use `useTranslation()`; other code calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
