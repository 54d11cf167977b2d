import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useFeedback } from '@/hooks/use-feedback';

/** Holds controls at the bottom of a screen. While that screen is focused, the snackbar shows above them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
  const { raiseSnackbar } = useFeedback();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => (isFocused ? raiseSnackbar(height) : undefined), [isFocused, height, raiseSnackbar]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
