import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CharacterCounter } from '@/components/common/CharacterCounter';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { FieldError, PlainInput } from '@/components/common/TextField';
import { MAX_PROMPT_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useFeedback } from '@/hooks/use-feedback';
import { useUpdateSettings } from '@/hooks/use-settings';
import { settingsQuery } from '@/state/queries';
import { countCharacters } from '@/utils/text';

import { InstructionPresets } from './InstructionPresets';

export function InstructionsScreen() {
  const { t } = useTranslation();
  const query = useQuery(settingsQuery);
  if (query.data) return <InstructionsEditor savedPrompt={query.data.systemPrompt} />;
  return (
    <Screen header={<StackHeader title={t('settings.instructions.title')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function InstructionsEditor({ savedPrompt }: { savedPrompt: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showSnackbar } = useFeedback();
  const { mutate: updateSettings, isPending, isSuccess } = useUpdateSettings();
  const [draft, setDraft] = useState<string>();
  const prompt = draft ?? savedPrompt;
  const characterCount = countCharacters(prompt);
  const isTooLong = characterCount > MAX_PROMPT_LENGTH;
  // While the request runs, savedPrompt already holds the optimistic value.
  const isUnsaved = !isSuccess && (isPending || prompt !== savedPrompt);

  usePreventRemove(isUnsaved, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      icon: 'pencil-off-outline',
      title: t('settings.instructions.discardTitle'),
      message: t('settings.instructions.discardMessage'),
      confirmLabel: t('settings.instructions.discard'),
      cancelLabel: t('settings.instructions.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // An effect, because leaving is prevented until the render that follows the save.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  function savePrompt() {
    updateSettings(
      { systemPrompt: prompt },
      { onSuccess: () => showSnackbar({ message: t('settings.instructions.saved') }) },
    );
  }

  function resetPrompt() {
    setDraft('');
    showSnackbar({
      message: t('settings.instructions.cleared'),
      action: { label: t('settings.instructions.undo'), onPress: () => setDraft(prompt) },
    });
  }

  const header = (
    <StackHeader title={t('settings.instructions.title')}>
      <Button
        isCompact
        label={t('common.save')}
        isLoading={isPending}
        isDisabled={!isUnsaved || isTooLong}
        onPress={savePrompt}
        style={styles.save}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">{t('settings.instructions.scope')}</AppText>
        <Card style={styles.editor}>
          <PlainInput
            multiline
            label={t('settings.instructions.title')}
            placeholder={t('settings.instructions.placeholder')}
            value={prompt}
            readOnly={isPending}
            onChangeText={setDraft}
            style={styles.input}
          />
          <View style={styles.editorFooter}>
            <CharacterCounter count={characterCount} />
            <Button
              isCompact
              variant="text"
              icon="restore"
              label={t('settings.instructions.reset')}
              isDisabled={prompt === ''}
              onPress={resetPrompt}
            />
          </View>
        </Card>
        <FieldError message={isTooLong ? t('common.tooLong', { limit: MAX_PROMPT_LENGTH }) : undefined} />
        <InstructionPresets prompt={prompt} onChange={setDraft} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: spacing.md },
  editor: { paddingBottom: spacing.xs },
  input: { minHeight: 160, maxHeight: 280 },
  editorFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
});
