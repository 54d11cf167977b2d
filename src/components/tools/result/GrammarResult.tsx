import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, RowCard } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/tokens';
import type { Review } from '@/hooks/tools/use-result';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';
import { isCorrection, listCorrectionIndexes, type Segment } from '@/utils/corrections';

import { CorrectionRow } from './CorrectionRow';

const PAGE_SIZE = 30;
/** A longer text follows its corrections instead of preceding them. */
const SHORT_TEXT_LENGTH = 600;
const MAX_PREVIEW_LENGTH = 12_000;

/** The corrected text, and each correction to accept or reject. All start accepted. */
export function GrammarResult({ review }: { review: Review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { segments, rejectedIndexes, setRejectedIndexes } = review;
  const correctionIndexes = listCorrectionIndexes(segments);
  const totalCount = correctionIndexes.length;
  const textLength = segments.reduce((sum, { corrected }) => sum + corrected.length, 0);
  const preview = (
    <Preview segments={segments} rejectedIndexes={rejectedIndexes} isCut={textLength > MAX_PREVIEW_LENGTH} />
  );

  function saveDecision(indexes: number[]) {
    playHaptic('select');
    setRejectedIndexes(indexes);
  }

  function decideCorrection(index: number, isAccepted: boolean) {
    const otherIndexes = rejectedIndexes.filter((other) => other !== index);
    saveDecision(isAccepted ? otherIndexes : [...otherIndexes, index]);
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        {totalCount > 0 ? t('tools.grammar.title', { count: totalCount }) : t('tools.grammar.clean')}
      </AppText>
      {textLength <= SHORT_TEXT_LENGTH && preview}
      {totalCount > 0 && (
        <>
          <View style={styles.toolbar}>
            <View style={styles.count}>
              <SectionLabel>
                {t('tools.grammar.accepted', { accepted: totalCount - rejectedIndexes.length, total: totalCount })}
              </SectionLabel>
            </View>
            <View style={styles.bulkActions}>
              <Button
                isCompact
                variant="outlined"
                label={t('tools.grammar.rejectAll')}
                onPress={() => saveDecision(correctionIndexes)}
              />
              <Button
                isCompact
                variant="outlined"
                label={t('tools.grammar.acceptAll')}
                onPress={() => saveDecision([])}
              />
            </View>
          </View>
          <RowCard>
            {correctionIndexes.slice(0, visibleCount).map((index) => (
              <CorrectionRow
                key={index}
                segments={segments}
                index={index}
                isAccepted={!rejectedIndexes.includes(index)}
                onDecide={(isAccepted) => decideCorrection(index, isAccepted)}
              />
            ))}
          </RowCard>
        </>
      )}
      {totalCount > visibleCount && (
        <Button
          variant="tonal"
          label={t('tools.result.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {textLength > SHORT_TEXT_LENGTH && preview}
    </>
  );
}

interface PreviewProps {
  segments: Segment[];
  rejectedIndexes: number[];
  isCut: boolean;
}

function Preview({ segments, rejectedIndexes, isCut }: PreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.preview}>
      <AppText selectable testID="result-text">
        {listPreviewParts(segments, rejectedIndexes).map(({ text, isCorrected }, index) => (
          <AppText
            key={index}
            color={isCorrected ? 'onPrimaryContainer' : 'onSurface'}
            style={isCorrected && styles.corrected}
          >
            {text}
          </AppText>
        ))}
      </AppText>
      {isCut && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('tools.grammar.previewCut')}
        </AppText>
      )}
    </Card>
  );
}

function listPreviewParts(segments: Segment[], rejectedIndexes: number[]) {
  const parts = [];
  let remainingLength = MAX_PREVIEW_LENGTH;
  for (const [index, segment] of segments.entries()) {
    if (remainingLength === 0) break;
    const isCorrected = isCorrection(segment) && !rejectedIndexes.includes(index);
    const text = (isCorrected ? segment.corrected : segment.original).slice(0, remainingLength);
    parts.push({ text, isCorrected });
    remainingLength -= text.length;
  }
  return parts;
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  bulkActions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
  count: { flexGrow: 1, paddingBottom: spacing.sm },
  preview: { gap: spacing.sm },
  corrected: { backgroundColor: colors.primaryContainer, textDecorationLine: 'underline' },
}));
