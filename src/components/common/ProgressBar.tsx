import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

const BAR_HEIGHT = 6;

/** progress runs from 0 to 1; without it the bar is indeterminate. */
export function ProgressBar({ label, progress }: { label: string; progress?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
}));
