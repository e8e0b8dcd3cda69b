// Starts i18next, with keys checked against the English resources, and gives zod its plain messages.

import { plainProblem } from '@team-inbox/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

z.config({ customError: plainProblem });

/** The language never changes while the app runs, so components need no hook. */
export const t = i18next.t;
