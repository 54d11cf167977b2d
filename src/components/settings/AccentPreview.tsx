import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { accents, type Accent } from '@/constants/accents';
import { radius, spacing } from '@/constants/tokens';
import { createStyles, useAppTheme } from '@/hooks/use-theme';

const BUBBLE_HEIGHT = 12;
const BUTTON_SIZE = 22;

/** A miniature thread in the colours of accent. */
export function AccentPreview({ accent, isSelected }: { accent: Accent; isSelected: boolean }) {
  const styles = useStyles();
  const { primary, primaryContainer } = accents[accent][useAppTheme().dark ? 'dark' : 'light'];
  return (
    <View style={styles.preview}>
      <View style={[styles.prompt, { backgroundColor: primaryContainer }]} />
      <View style={styles.reply} />
      <View style={styles.composer}>
        <View style={[styles.link, { backgroundColor: primary }]} />
        <View style={[styles.button, { backgroundColor: primary }]}>
          {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { alignSelf: 'stretch', gap: spacing.xs },
  prompt: { alignSelf: 'flex-end', width: '60%', height: BUBBLE_HEIGHT, borderRadius: radius.pill },
  reply: { width: '80%', height: BUBBLE_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  composer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  link: { width: '45%', height: spacing.xs, borderRadius: radius.pill },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
