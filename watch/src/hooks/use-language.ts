import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';

import { settingsQuery } from '@/state/queries';
import { matchLanguage, type Language } from '@/utils/language';

import { useSession } from './use-runtime';

/** Returns the language of the account's settings, or else the watch's own. */
export function useLanguage(): Language {
  const deviceLanguage = matchLanguage(useLocales());
  const isPaired = useSession() !== undefined;
  const chosenLanguage = useQuery({ ...settingsQuery, enabled: isPaired }).data?.uiLanguage ?? 'system';
  return chosenLanguage === 'system' ? deviceLanguage : chosenLanguage;
}
