import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="label" color="primary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm } });
