import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import type { Message } from '@/services/api/generated';

export function CostSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation();
  const formatTokens = (count = 0) => t('chat.cost.tokens', { count });
  return (
    <Sheet title={t('chat.cost.title')} onClose={onClose}>
      <RowCard>
        <ListRow
          title={t('chat.cost.input')}
          description={t('chat.cost.inputNote')}
          value={formatTokens(message.inputTokens)}
        />
        <ListRow
          title={t('chat.cost.output')}
          description={t('chat.cost.outputNote')}
          value={formatTokens(message.outputTokens)}
        />
        <ListRow title={t('chat.cost.total')} value={t('common.credits', { count: message.creditsCharged })} />
      </RowCard>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('chat.cost.explanation')}
      </AppText>
    </Sheet>
  );
}
