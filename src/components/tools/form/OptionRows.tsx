import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ModelSheet } from '@/components/common/ModelSheet';
import { FieldError } from '@/components/common/TextField';
import { spacing } from '@/constants/tokens';
import { AGE_LEVEL_RANGE, LANGUAGES, STYLES } from '@/constants/tools';
import { useModels } from '@/hooks/use-models';
import type { ModelInfo, ToolOperation } from '@/services/api/generated';
import type { ToolOptions } from '@/state/tools/slice';

import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { WordLimitDialog } from './WordLimitDialog';

const AGES = Array.from(
  { length: AGE_LEVEL_RANGE.max - AGE_LEVEL_RANGE.min + 1 },
  (_, index) => AGE_LEVEL_RANGE.min + index,
);
const LANGUAGE_CHOICES = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

interface RowProps {
  control: Control<ToolOptions>;
}

interface OptionRowsProps extends RowProps {
  operation: ToolOperation;
  model: ModelInfo | undefined;
}

/** The options that apply to `operation`. Grammar keeps the writer's own words, so it has only a model. */
export function OptionRows({ operation, control, model }: OptionRowsProps) {
  const { t } = useTranslation();
  const isWriting = operation !== 'grammar' && operation !== 'find';
  const styleChoices = [
    { value: '', label: t('tools.options.sameAsText') },
    ...STYLES.map((value) => ({ value, label: t(`tools.styles.${value}`) })),
  ];
  const ageChoices = [
    { value: 0, label: t('tools.options.adult') },
    ...AGES.map((value) => ({ value, label: t('tools.options.age', { age: value }) })),
  ];
  const languageChoices = [{ value: '', label: t('tools.options.sameAsText') }, ...LANGUAGE_CHOICES];

  return (
    <RowCard>
      {operation === 'translate' && (
        <ChoiceRow
          control={control}
          name="targetLanguage"
          title={t('tools.options.translateTo')}
          choices={LANGUAGE_CHOICES}
        />
      )}
      {isWriting && (
        <ChoiceRow control={control} name="style" title={t('tools.options.style')} choices={styleChoices} />
      )}
      {isWriting && (
        <ChoiceRow control={control} name="ageLevel" title={t('tools.options.ageLevel')} choices={ageChoices} />
      )}
      {isWriting && <WordLimitRow control={control} />}
      {isWriting && operation !== 'translate' && (
        <ChoiceRow
          control={control}
          name="targetLanguage"
          title={t('tools.options.language')}
          choices={languageChoices}
        />
      )}
      <ModelRow control={control} model={model} />
    </RowCard>
  );
}

interface ChoiceRowProps extends RowProps {
  name: 'style' | 'ageLevel' | 'targetLanguage';
  title: string;
  choices: Choice[];
}

function ChoiceRow({ control, name, title, choices }: ChoiceRowProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const label = choices.find(({ value }) => value === field.value)?.label ?? t('tools.options.choose');
  return (
    <>
      <ListRow title={title} value={label} onPress={() => setIsOpen(true)} />
      {fieldState.error && (
        <View style={styles.error}>
          <FieldError message={fieldState.error.message} />
        </View>
      )}
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={choices}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function WordLimitRow({ control }: RowProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'wordLimit' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('tools.options.wordLimit')}
        value={field.value ? t('common.number', { value: field.value }) : t('tools.options.noLimit')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WordLimitDialog wordLimit={field.value} onSave={field.onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ModelRow({ control, model }: RowProps & { model: ModelInfo | undefined }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'modelId' });
  const models = useModels('chat');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('tools.options.model')}
        value={model?.displayName}
        isDisabled={!model}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModelSheet
          models={models}
          selectedModelId={model?.id}
          onSelect={({ id }) => field.onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
