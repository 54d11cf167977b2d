import { lazy, Suspense, use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';

import { InsideTextContext } from './MarkdownElements';

// MathJax is large, and most replies have no math.
const FormulaImage = lazy(() => import('./FormulaImage'));

export function Formula({ tex, isBlock }: { tex: string; isBlock: boolean }) {
  const isInsideText = use(InsideTextContext);
  const source = <AppText variant="code">{tex}</AppText>;
  const formula = (
    <Suspense fallback={source}>
      <FormulaImage tex={isBlock ? tex : `\\textstyle ${tex}`} label={tex} isInline={isInsideText} fallback={source} />
    </Suspense>
  );
  if (isInsideText) return formula;
  return (
    <ScrollView horizontal testID="display-math" contentContainerStyle={styles.block}>
      {formula}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ block: { flexGrow: 1, justifyContent: 'center' } });
