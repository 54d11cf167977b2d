import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { PhotoLabel } from '@/services/api/generated';

const CATEGORIES = [
  { category: 'person', icon: 'account-outline', tint: 'indigo' },
  { category: 'place', icon: 'map-marker-outline', tint: 'green' },
  { category: 'animal', icon: 'paw-outline', tint: 'orange' },
  { category: 'object', icon: 'cube-outline', tint: 'sky' },
] as const;

/** The labels by category. Without labels, it explains what each category will hold. */
export function LabelList({ labels }: { labels?: PhotoLabel[] }) {
  const { t } = useTranslation();

  function describeCategory(category: PhotoLabel['category']): string {
    if (!labels) return t(`tools.analysis.hints.${category}`);
    const descriptions = labels.filter((label) => label.category === category).map(({ description }) => description);
    return descriptions.join('\n') || t('tools.analysis.none');
  }

  return (
    <>
      <RowCard>
        {CATEGORIES.map(({ category, icon, tint }) => (
          <ListRow
            key={category}
            icon={icon}
            tint={tint}
            title={t(`tools.analysis.categories.${category}`)}
            description={describeCategory(category)}
          />
        ))}
      </RowCard>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('tools.analysis.privacy')}
      </AppText>
    </>
  );
}
