import { useTranslation } from 'react-i18next';

import { MAX_PROMPT_LENGTH } from '@/constants/limits';

import { AppText } from './AppText';

export function CharacterCounter({ count, limit = MAX_PROMPT_LENGTH }: { count: number; limit?: number }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={count > limit ? 'error' : 'onSurfaceVariant'}>
      {t('common.characterCount', { length: count, limit })}
    </AppText>
  );
}
