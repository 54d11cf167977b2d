import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '@/hooks/use-store';
import { i18n } from '@/services/i18n';
import { settingsQuery } from '@/state/queries';
import { selectIsSignedIn } from '@/state/session';
import { matchLanguage } from '@/utils/language';

/** Provides the texts in the language that the signed-in user chose, and otherwise in the device's. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { data: settings } = useQuery({ ...settingsQuery, enabled: isSignedIn });
  const deviceLanguage = matchLanguage(useLocales());
  const chosenLanguage = isSignedIn && settings ? settings.uiLanguage : 'system';
  const language = chosenLanguage === 'system' ? deviceLanguage : chosenLanguage;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
