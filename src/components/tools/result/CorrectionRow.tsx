import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/tokens';
import { applyCorrections, type Segment } from '@/utils/corrections';

const CONTEXT_LENGTH = 18;
const CONTEXT_SEGMENTS = 6;

interface CorrectionRowProps {
  segments: Segment[];
  index: number;
  isAccepted: boolean;
  onDecide: (isAccepted: boolean) => void;
}

export function CorrectionRow({ segments, index, isAccepted, onDecide }: CorrectionRowProps) {
  const { t } = useTranslation();
  const { original = '', corrected = '' } = segments[index] ?? {};
  const change = { original: revealWhitespace(original), corrected: revealWhitespace(corrected) };
  const isReplacement = original !== '' && corrected !== '';
  const joinSegments = (start: number, end: number) => applyCorrections(segments.slice(Math.max(start, 0), end), []);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>
          <AppText color={isAccepted ? 'error' : 'onSurface'} style={isAccepted && styles.struck}>
            {change.original}
          </AppText>
          {isReplacement && <AppText color="onSurfaceVariant">{'  →  '}</AppText>}
          <AppText
            variant="bodyStrong"
            color={isAccepted ? 'success' : 'onSurfaceVariant'}
            style={!isAccepted && styles.struck}
          >
            {change.corrected}
          </AppText>
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {formatContext(
            joinSegments(index - CONTEXT_SEGMENTS, index),
            isAccepted ? corrected : original,
            joinSegments(index + 1, index + 1 + CONTEXT_SEGMENTS),
          )}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={t(isAccepted ? 'tools.grammar.reject' : 'tools.grammar.isRejected', change)}
        {...(!isAccepted && { color: 'inverseOnSurface', background: 'inverseSurface' })}
        onPress={() => onDecide(false)}
      />
      <IconButton
        icon="check"
        label={t(isAccepted ? 'tools.grammar.isAccepted' : 'tools.grammar.accept', change)}
        {...(isAccepted && { color: 'onPrimaryContainer', background: 'primaryContainer' })}
        onPress={() => onDecide(true)}
      />
    </View>
  );
}

function revealWhitespace(text: string): string {
  return text.trim() || text.replaceAll('\n', '↵').replace(/\s/g, '␣');
}

/** Returns `text` between the whole words that fit on each side. */
function formatContext(before: string, text: string, after: string): string {
  const start = before.length > CONTEXT_LENGTH ? `…${before.slice(-CONTEXT_LENGTH).replace(/^\S*\s/, '')}` : before;
  const end = after.length > CONTEXT_LENGTH ? `${after.slice(0, CONTEXT_LENGTH).replace(/\s\S*$/, '')}…` : after;
  return (start + text + end).replace(/\s+/g, ' ').trim();
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
