import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { i18n } from './index';

interface Translation {
  t: TFunction;
  language: string;
}

const TranslationContext = createContext<Translation>({ t: i18n.t, language: i18n.language });

/** react-i18next copies its whole instance for each component that asks, so only this one does. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useI18next();
  const { language } = i18n;
  const translation = useMemo(() => ({ t, language }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export const useTranslation = (): Translation => useContext(TranslationContext);
