import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { MAX_SCAN_PAGES } from '@/constants/tools';
import { createStyles } from '@/hooks/use-theme';
import type { Photo } from '@/services/photo-picker';

const THUMBNAIL_SIZE = { width: 52, height: 68 };

interface PageStripProps {
  photos: Photo[];
  hasCaptureFailed: boolean;
  onRemove: (index: number) => void;
}

/** The photographed pages, or a hint while there are none. */
export function PageStrip({ photos, hasCaptureFailed, onRemove }: PageStripProps) {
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
