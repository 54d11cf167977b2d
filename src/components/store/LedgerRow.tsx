import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { IconName } from '@/constants/icons';
import type { Tint } from '@/constants/tokens';
import type { CreditLedger, LedgerFeature, LedgerReason } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

const SYMBOLS: Record<LedgerReason | LedgerFeature, { icon: IconName; tint: Tint }> = {
  signup: { icon: 'gift-outline', tint: 'green' },
  daily_grant: { icon: 'weather-sunset-up', tint: 'green' },
  purchase: { icon: 'star-four-points', tint: 'amber' },
  subscription: { icon: 'crown-outline', tint: 'amber' },
  refund: { icon: 'undo-variant', tint: 'green' },
  merge: { icon: 'call-merge', tint: 'green' },
  adjustment: { icon: 'plus-minus-variant', tint: 'slate' },
  usage: { icon: 'creation', tint: 'violet' },
  chat: { icon: 'message-text-outline', tint: 'violet' },
  search: { icon: 'web', tint: 'sky' },
  rewrite: { icon: 'pencil-outline', tint: 'indigo' },
  translate: { icon: 'translate', tint: 'blue' },
  grammar: { icon: 'spellcheck', tint: 'indigo' },
  summarize: { icon: 'text-short', tint: 'indigo' },
  find: { icon: 'text-search', tint: 'indigo' },
  scan: { icon: 'line-scan', tint: 'sky' },
  analysis: { icon: 'image-search-outline', tint: 'sky' },
  image: { icon: 'image-outline', tint: 'pink' },
  image_edit: { icon: 'image-edit-outline', tint: 'pink' },
  video: { icon: 'movie-open-outline', tint: 'orange' },
  music: { icon: 'music-note', tint: 'pink' },
  sfx: { icon: 'waveform', tint: 'orange' },
};

const PLANS_BY_PRODUCT: Record<string, 'plus' | 'pro' | undefined> = { plus_monthly: 'plus', pro_monthly: 'pro' };

export function LedgerRow({ entry: { reason, feature, detail, delta, createdAt } }: { entry: CreditLedger }) {
  const { t, i18n } = useTranslation();
  const subject = reason === 'usage' && feature ? feature : reason;
  const plan = reason === 'subscription' && detail ? PLANS_BY_PRODUCT[detail] : undefined;
  const details = [
    plan && t(`common.plans.${plan}`),
    reason === 'refund' && feature && t(`store.history.subjects.${feature}`),
    (reason === 'usage' || reason === 'refund') && detail,
    formatDate(createdAt, 'LT', i18n.language),
  ];
  return (
    <ListRow
      {...SYMBOLS[subject]}
      title={t(`store.history.subjects.${subject}`)}
      description={details.filter(Boolean).join(' · ')}
      trailing={
        <AppText variant="bodyStrong" color={delta > 0 ? 'success' : 'onSurface'}>
          {(delta > 0 ? '+' : '−') + t('common.number', { value: Math.abs(delta) })}
        </AppText>
      }
    />
  );
}
