import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { View, type ViewProps } from 'react-native';

/** Sets the total height of the focused bars, which is the snackbar's distance from the bottom. */
export const SetSnackbarOffsetContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Holds controls at the bottom of a screen. While that screen is focused, the snackbar shows above them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
  const setSnackbarOffset = use(SetSnackbarOffsetContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setSnackbarOffset((offset) => offset + height);
    return () => setSnackbarOffset((offset) => offset - height);
  }, [isFocused, height, setSnackbarOffset]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
