import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { sizes, spacing } from '@/constants/tokens';
import { usePageCapture } from '@/hooks/tools/use-page-capture';
import { useServices } from '@/hooks/use-services';
import type { Photo } from '@/services/photo-picker';

import { Notice } from '../Notice';
import { PageStrip } from './PageStrip';
import { ScanViewfinder } from './ScanViewfinder';

interface ScanCameraProps {
  pageCredits: number;
  onPhotos: (photos: Photo[]) => void;
  onClose: () => void;
}

/** A full-screen camera for photographing several pages. */
export function ScanCamera({ pageCredits, onPhotos, onClose }: ScanCameraProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const capture = usePageCapture();
  const { photos } = capture;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlocked = capture.isGranted === false || capture.isUnavailable;
  const price = t('common.credits', { count: pageCredits * Math.max(photos.length, 1) });

  function submitPages() {
    onClose();
    onPhotos(photos);
  }

  function requestClose() {
    if (photos.length > 0) setIsConfirmingDiscard(true);
    else onClose();
  }

  function openSettings() {
    onClose();
    void system.openAppSettings();
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} color="onSurface" size={24} onPress={requestClose} />
      <AppText role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {t('tools.scan.title')}
      </AppText>
      {!isBlocked && (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t(isTorchOn ? 'tools.scan.torchOff' : 'tools.scan.torchOn')}
          color="onSurface"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </View>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('tools.scan.title')}
      onRequestClose={requestClose}
    >
      {isBlocked ? (
        <Screen header={header}>
          <EmptyState
            icon="camera-off-outline"
            title={t('common.photo.cameraDeniedTitle')}
            message={t(capture.isUnavailable ? 'tools.scan.cameraUnavailable' : 'common.photo.cameraDeniedMessage')}
            action={capture.isUnavailable ? undefined : { label: t('common.openSettings'), onPress: openSettings }}
          />
        </Screen>
      ) : (
        <Screen
          header={header}
          footer={
            isConfirmingDiscard && photos.length > 0 ? (
              <DiscardNotice
                pageCount={photos.length}
                onDiscard={onClose}
                onKeep={() => setIsConfirmingDiscard(false)}
              />
            ) : (
              <Button
                label={t('tools.scan.read', { count: Math.max(photos.length, 1), price })}
                isDisabled={photos.length === 0}
                onPress={submitPages}
              />
            )
          }
        >
          <ScanViewfinder capture={capture} isTorchOn={isTorchOn} />
          <PageStrip photos={photos} hasCaptureFailed={capture.hasCaptureFailed} onRemove={capture.removePage} />
        </Screen>
      )}
    </Modal>
  );
}

/** Not a dialog, because iOS cannot present the app's shared one above the camera's Modal. */
function DiscardNotice({ pageCount, onDiscard, onKeep }: { pageCount: number; onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  return (
    <Notice isError icon="trash-can-outline" message={t('tools.scan.discardQuestion', { count: pageCount })}>
      <Button isCompact variant="destructive" label={t('tools.scan.discard')} onPress={onDiscard} />
      <Button isCompact variant="outlined" label={t('tools.scan.keepScanning')} onPress={onKeep} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
