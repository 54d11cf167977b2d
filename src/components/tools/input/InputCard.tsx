import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PlainInput } from '@/components/common/TextField';
import { spacing, typography } from '@/constants/tokens';
import { EXCERPT_LENGTH } from '@/constants/tools';
import { useScan } from '@/hooks/tools/use-scan';
import { useToolInput } from '@/hooks/tools/use-tool-input';
import { useIsOnline } from '@/hooks/use-online';
import type { ToolOperation } from '@/services/api/generated';

import { InputHeader } from './InputHeader';
import { InputProgress, ScannedPagesNotice, ScanStatus } from './InputStatus';
import { ScanButton } from './ScanButton';

const INPUT_HEIGHT = { minHeight: 4 * typography.body.lineHeight, maxHeight: 8 * typography.body.lineHeight };

export function InputCard({ operation }: { operation: ToolOperation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const input = useToolInput();
  const scan = useScan(input.addScannedPage);
  const { text, document, importingFileName } = input;
  const isBusy = importingFileName !== undefined || scan.totalCount !== undefined;

  return (
    <Card style={styles.card}>
      <InputHeader document={document} wordCount={input.wordCount} onClear={input.clearInput} />
      {input.isEditable ? (
        <PlainInput
          label={t('tools.input.label')}
          placeholder={t(`tools.input.placeholders.${operation}`)}
          value={text}
          onChangeText={input.editText}
          multiline
          style={styles.input}
        />
      ) : (
        <AppText color="onSurfaceVariant" numberOfLines={3}>
          {text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </AppText>
      )}
      {importingFileName !== undefined && (
        <InputProgress label={t('tools.import.reading', { name: importingFileName })} />
      )}
      <ScanStatus scan={scan} />
      {document && document.scannedPages.length > 0 && <ScannedPagesNotice document={document} />}
      <View style={styles.sources}>
        <Button
          isCompact
          variant="outlined"
          icon="content-paste"
          label={t('tools.input.paste')}
          isDisabled={isBusy}
          style={styles.source}
          onPress={() => void input.pasteText()}
        />
        <Button
          isCompact
          variant="outlined"
          icon="file-document-outline"
          label={t('tools.input.import')}
          isDisabled={isBusy || !isOnline}
          style={styles.source}
          onPress={() => void input.pickDocument()}
        />
        <ScanButton isDisabled={isBusy || !isOnline} onPhotos={scan.scanPhotos} style={styles.source} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  input: { ...INPUT_HEIGHT, lineHeight: typography.body.lineHeight },
  source: { flexGrow: 1, paddingHorizontal: spacing.xs },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
});
