import { Alert } from 'react-native';

import type { AskChoice } from './fake-billing';

export const askChoiceOnPhone: AskChoice = (message, options) =>
  new Promise((resolve) => {
    const buttons = options.map((option) => ({ text: option, onPress: () => resolve(option) }));
    Alert.alert('Sandbox store', message, buttons);
  });
