import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { capture } from './en/capture';
import { common } from './en/common';
import { merchants } from './en/merchants';
import { prices } from './en/prices';
import { products } from './en/products';
import { problems, review } from './en/review';
import { settings } from './en/settings';

const en = {
  capture,
  common,
  merchants,
  prices,
  problems,
  products,
  review,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React Native draws text, not markup, so names must reach it unescaped.
  interpolation: { escapeValue: false },
});
