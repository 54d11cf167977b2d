import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChipGroup, Tag } from '@/components/common/Chips';
import { spacing } from '@/constants/tokens';
import { LANGUAGES, STYLES } from '@/constants/tools';
import type { ToolRun } from '@/services/api/generated';
import { countWords } from '@/utils/words';

/** Laying out a whole book at once would freeze the screen. */
const PAGE_LENGTH = 12_000;
const VERSIONS = ['after', 'before'] as const;

/** A summary, a translation or a rewrite, which can also show the text before. */
export function TextResult({ run }: { run: ToolRun }) {
  const { t } = useTranslation();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>('after');
  const [visibleLength, setVisibleLength] = useState(PAGE_LENGTH);
  const text = (version === 'before' ? (run.inputText ?? '') : run.outputText).trim();
  const style = STYLES.find((candidate) => candidate === run.style);
  const optionLabels = [
    run.targetLanguage && (LANGUAGES[run.targetLanguage] ?? run.targetLanguage),
    style && t(`tools.styles.${style}`),
    run.ageLevel && t('tools.options.age', { age: run.ageLevel }),
  ].filter((label) => typeof label === 'string');

  return (
    <>
      <AppText role="heading" variant="heading">
        {run.sourceFileName ?? t(`tools.result.names.${run.operation}`)}
      </AppText>
      <View style={styles.tags}>
        <Tag isAccented label={t('tools.counts.word', { count: countWords(text) })} />
        {version === 'after' && optionLabels.map((label) => <Tag isAccented key={label} label={label} />)}
      </View>
      {run.operation === 'rewrite' && (
        <ChipGroup
          label={t('tools.result.version')}
          options={VERSIONS.map((value) => ({ value, label: t(`tools.result.${value}`) }))}
          value={version}
          onChange={setVersion}
        />
      )}
      <AppText selectable testID="result-text">
        {text.slice(0, visibleLength)}
      </AppText>
      {text.length > visibleLength && (
        <Button
          variant="tonal"
          label={t('tools.result.showMore')}
          onPress={() => setVisibleLength(visibleLength + PAGE_LENGTH)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });
