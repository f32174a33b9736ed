import { createInstance } from 'i18next';
import { zhTW } from './zh-TW';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhTW };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'zh-TW',
  resources: { 'zh-TW': { translation: zhTW } },
  initAsync: false,
  // Strings are rendered by <Text>, which does not interpret markup.
  interpolation: { escapeValue: false },
});
