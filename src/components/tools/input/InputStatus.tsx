import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/constants/tokens';
import type { useScan } from '@/hooks/tools/use-scan';
import { useDescribeScannedPages, useRecognition } from '@/hooks/tools/use-vision';
import { useIsOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import { createDocumentInput, toolActions, type InputDocument } from '@/state/tools/slice';

import { Notice } from '../Notice';

export function InputProgress({ label }: { label: string }) {
  return (
    <View style={styles.progress}>
      <AppText aria-live="polite" variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {label}
      </AppText>
      <ProgressBar label={label} />
    </View>
  );
}

export function ScanStatus({ scan }: { scan: ReturnType<typeof useScan> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { unreadCount, totalCount } = scan;
  if (unreadCount === 0) return null;
  if (totalCount !== undefined) {
    return (
      <InputProgress label={t('tools.scan.reading', { number: totalCount - unreadCount + 1, total: totalCount })} />
    );
  }
  return (
    <Notice isError icon="alert-circle-outline" message={t('tools.scan.unread', { count: unreadCount })}>
      <Button isCompact variant="outlined" label={t('common.retry')} isDisabled={!isOnline} onPress={scan.retryPages} />
      <Button isCompact variant="outlined" label={t('tools.scan.discard')} onPress={scan.discardPages} />
    </Notice>
  );
}

/** Names the pages without text, and offers to recognize them. That would overwrite an edit, so it ends the offer. */
export function ScannedPagesNotice({ document }: { document: InputDocument }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const describeScannedPages = useDescribeScannedPages();
  const { recognizePages, isRecognizing } = useRecognition();
  const offer = document.isEdited ? undefined : document.recognition;

  async function acceptOffer() {
    const recognized = await recognizePages(document);
    if (recognized) dispatch(toolActions.documentRecognized(createDocumentInput(recognized)));
  }

  return (
    <Notice icon="text-recognition" message={describeScannedPages(document.scannedPages)}>
      {offer && (
        <Button
          isCompact
          variant="tonal"
          label={t('tools.scan.read', { count: offer.pageCount, price: t('common.credits', { count: offer.credits }) })}
          isLoading={isRecognizing}
          isDisabled={!isOnline}
          onPress={() => void acceptOffer()}
          style={styles.offer}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs }, offer: { flexShrink: 1 } });
