import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import type { IconName } from '@/constants/icons';
import { sizes, spacing, type Tint } from '@/constants/tokens';
import { getPageUnit } from '@/hooks/tools/use-result';
import type { DocumentFormat } from '@/services/api/generated';
import type { InputDocument } from '@/state/tools/slice';

const FORMAT_ICONS: Record<DocumentFormat, { icon: IconName; tint: Tint }> = {
  pdf: { icon: 'file-pdf-box', tint: 'red' },
  docx: { icon: 'file-word-box', tint: 'blue' },
  xlsx: { icon: 'file-excel-box', tint: 'green' },
  pptx: { icon: 'file-powerpoint-box', tint: 'orange' },
  txt: { icon: 'text-box-outline', tint: 'violet' },
};

interface InputHeaderProps {
  document: InputDocument | undefined;
  wordCount: number;
  onClear: () => void;
}

export function InputHeader({ document, wordCount, onClear }: InputHeaderProps) {
  const { t } = useTranslation();
  const hasContent = !!document || wordCount > 0;
  const counts = [
    document?.pageCount && t(`tools.counts.${getPageUnit(document.format)}`, { count: document.pageCount }),
    t('tools.counts.word', { count: wordCount }),
    document?.isEdited && t('tools.input.edited'),
  ];
  return (
    <View style={styles.header}>
      <IconTile {...FORMAT_ICONS[document?.format ?? 'txt']} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {document?.fileName ?? t('tools.input.label')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {hasContent ? counts.filter(Boolean).join(' · ') : t('tools.input.formats')}
        </AppText>
      </View>
      {hasContent && (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('tools.input.clear')} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget + spacing.xs },
  text: { flex: 1 },
  clear: { marginHorizontal: -spacing.md },
});
