import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/tokens';
import type { usePageCapture } from '@/hooks/tools/use-page-capture';
import { useServices } from '@/hooks/use-services';
import { createStyles } from '@/hooks/use-theme';

const SHUTTER_SIZE = 72;

interface ScanViewfinderProps {
  capture: ReturnType<typeof usePageCapture>;
  isTorchOn: boolean;
}

/** The camera's picture, with the shutter button over it. */
export function ScanViewfinder({ capture: { shutterRef, ...capture }, isTorchOn }: ScanViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useServices();
  return (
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
  );
}

const useStyles = createStyles(({ colors }) => ({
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
}));
