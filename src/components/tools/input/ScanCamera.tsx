import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';
import { MAX_SCAN_PAGES } from '@/constants/tools';
import { usePageCapture } from '@/hooks/tools/use-page-capture';
import { useServices } from '@/hooks/use-services';
import { createStyles } from '@/hooks/use-theme';
import type { Photo } from '@/services/photo-picker';

const SHUTTER_SIZE = 72;
const THUMBNAIL_SIZE = { width: 52, height: 68 };

interface ScanCameraProps {
  pageCredits: number;
  onPhotos: (photos: Photo[]) => void;
  onClose: () => void;
}

/** A full-screen camera for photographing several pages. */
export function ScanCamera({ pageCredits, onPhotos, onClose }: ScanCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, system } = useServices();
  const { shutterRef, photos, ...capture } = usePageCapture();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isBlocked = capture.isGranted === false || capture.isUnavailable;
  const price = t('common.credits', { count: pageCredits * Math.max(photos.length, 1) });

  function submitPages() {
    onClose();
    onPhotos(photos);
  }

  function openSettings() {
    onClose();
    void system.openAppSettings();
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} color="onSurface" size={24} onPress={onClose} />
      <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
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
      onRequestClose={onClose}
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
            <Button
              label={t('tools.scan.read', { count: Math.max(photos.length, 1), price })}
              isDisabled={photos.length === 0}
              onPress={submitPages}
            />
          }
        >
          <View style={styles.viewfinder}>
            {capture.isGranted && (
              <camera.Viewfinder
                ref={shutterRef}
                isTorchOn={isTorchOn}
                onReady={() => capture.setStatus('ready')}
                onError={() => capture.setStatus('failed')}
              />
            )}
            <Touchable
              aria-label={t('tools.scan.capture')}
              disabled={!capture.canCapture}
              onPress={capture.capturePage}
              style={styles.shutter}
            >
              <View style={styles.shutterCore} />
            </Touchable>
          </View>
          <PageStrip photos={photos} hasCaptureFailed={capture.hasCaptureFailed} onRemove={capture.removePage} />
        </Screen>
      )}
    </Modal>
  );
}

interface PageStripProps {
  photos: Photo[];
  hasCaptureFailed: boolean;
  onRemove: (index: number) => void;
}

function PageStrip({ photos, hasCaptureFailed, onRemove }: PageStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {(photos.length === 0 || hasCaptureFailed) && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={hasCaptureFailed ? 'error' : 'onSurfaceVariant'}
          align="center"
        >
          {hasCaptureFailed ? t('tools.scan.captureFailed') : t('tools.scan.hint', { limit: MAX_SCAN_PAGES })}
        </AppText>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pages}
      >
        {photos.map(({ uri }, index) => (
          <Touchable
            key={uri}
            aria-label={t('tools.scan.removePage', { number: index + 1 })}
            onPress={() => onRemove(index)}
          >
            <StoredImage url={uri} accessibilityLabel="" style={styles.thumbnail} />
            <View style={styles.removeBadge}>
              <Icon name="close" size={14} color="inverseOnSurface" />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    marginBottom: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.backdrop,
  },
  shutterCore: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onMedia },
  strip: {
    justifyContent: 'center',
    minHeight: THUMBNAIL_SIZE.height,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
  },
  scroller: { flexGrow: 0 },
  pages: { gap: spacing.sm },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radius.tag, backgroundColor: colors.surfaceVariant },
  removeBadge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
