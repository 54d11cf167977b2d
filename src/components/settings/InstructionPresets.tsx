import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/common/Chips';
import { SectionLabel } from '@/components/common/SectionLabel';
import { togglePresetSentence } from '@/utils/prompt-presets';

const PRESET_GROUPS = [
  { name: 'attitude', presets: ['friendly', 'direct', 'formal', 'playful'] },
  { name: 'length', presets: ['brief', 'balanced', 'thorough'] },
  { name: 'focus', presets: ['learning', 'writing', 'code', 'ideas'] },
] as const;

/** Each chip adds one sentence to the prompt, where the user can edit it. */
export function InstructionPresets({ prompt, onChange }: { prompt: string; onChange: (prompt: string) => void }) {
  const { t } = useTranslation();
  return PRESET_GROUPS.map(({ name, presets }) => {
    const title = t(`settings.presets.groups.${name}`);
    const options = presets.map((preset) => ({
      label: t(`settings.presets.${preset}.label`),
      value: t(`settings.presets.${preset}.sentence`),
    }));
    const sentences = options.map(({ value }) => value);
    return (
      <View key={name}>
        <SectionLabel>{title}</SectionLabel>
        <ChipGroup
          isWrapping
          label={title}
          options={options}
          value={sentences.find((sentence) => prompt.includes(sentence))}
          onChange={(sentence) => onChange(togglePresetSentence(prompt, sentence, sentences))}
        />
      </View>
    );
  });
}
