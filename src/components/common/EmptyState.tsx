import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { sizes, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  isError?: boolean;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconBadge icon={icon} isError={isError} />
      <AppText role="heading" variant="heading" align="center" style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  action: { minWidth: 160 },
  message: { maxWidth: sizes.maxFormWidth },
  spaced: { marginTop: spacing.md },
});
