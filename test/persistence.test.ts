import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore } from 'redux-persist';

import { selectAppearance } from '@/state/appearance';
import { createStore, type ThunkDependencies } from '@/state/store';

it('gives a field that the stored slice lacks its initial value', async () => {
  await AsyncStorage.setItem('persist:state', JSON.stringify({ appearance: JSON.stringify({ mode: 'dark' }) }));
  const store = createStore({} as ThunkDependencies);

  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  expect(selectAppearance(store.getState())).toEqual({ mode: 'dark', accent: 'violet', textScale: 1 });
});
