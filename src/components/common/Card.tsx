import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  isSelected?: boolean;
}

export function Card({ onPress, isSelected, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

/** A card of ListRows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  rowCard: { padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
}));
