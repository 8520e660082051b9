import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getErrorCode } from '../api/core/errors';
import { mn } from './mn';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof mn };
  }
}

/** Components call `useTranslation`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'mn',
  resources: { mn: { translation: mn } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** The Mongolian explanation of anything thrown. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
