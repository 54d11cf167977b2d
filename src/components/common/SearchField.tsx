import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, autoFocus, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isFilled
      icon="magnify"
      label={label}
      value={value}
      autoFocus={autoFocus}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={1.4}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      }
    />
  );
}
