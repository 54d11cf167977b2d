import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { BottomBar } from './BottomBar';
import { OfflineBanner } from './OfflineBanner';

/** Keeps a form's submit button visible below the focused field. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** In a tab, the tab bar covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, a maximum width, the header and the offline banner. */
export function Screen({ header, footer, backdrop, isTab, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom };
  return (
    <View style={[styles.screen, safeArea]}>
      {backdrop}
      <View style={styles.column}>
        {header ?? <View style={styles.headerSpace} />}
        <OfflineBanner />
        {children}
        {footer && <BottomBar style={styles.footer}>{footer}</BottomBar>}
      </View>
    </View>
  );
}

/** Padded content that scrolls, and keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  headerSpace: { height: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
