import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MEDIA_KINDS, type MediaKind } from '@/constants/media';
import { radius, sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

/** The segmented control of Create. */
export function KindSwitcher({ value, onChange }: { value: MediaKind; onChange: (kind: MediaKind) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectKind(kind: MediaKind) {
    playHaptic('select');
    onChange(kind);
  }

  return (
    <View role="radiogroup" aria-label={t('create.kind')} style={styles.track}>
      {MEDIA_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => selectKind(kind)}
          style={styles.target}
        >
          <View style={[styles.segment, kind === value && styles.selected]}>
            <AppText
              variant="label"
              color={kind === value ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`create.kinds.${kind}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selected: { backgroundColor: colors.background, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
