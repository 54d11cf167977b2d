import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { spacing } from '@/constants/tokens';

const MAX_CHIP_WIDTH = 220;

export function DocumentChip({ fileName }: { fileName?: string }) {
  return (
    <Card style={styles.chip}>
      <IconTile icon="file-document-outline" tint="blue" size={42} />
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {fileName}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: MAX_CHIP_WIDTH,
    padding: 10,
    paddingRight: spacing.xl,
  },
  name: { flexShrink: 1 },
});
