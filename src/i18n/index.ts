import i18next from 'i18next';
import { checklist } from './en/checklist';
import { common } from './en/common';
import { compare } from './en/compare';
import { components } from './en/components';
import { garage } from './en/garage';
import { home } from './en/home';
import { listings } from './en/listings';
import { picker } from './en/picker';
import { report } from './en/report';
import { scanner } from './en/scanner';
import { settings } from './en/settings';

const translation = {
  checklist,
  common,
  compare,
  components,
  garage,
  home,
  listings,
  picker,
  report,
  scanner,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;
