import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { voiceSlice } from '@/state/voice/slice';

import { useReadAloud } from './use-read-aloud';

it('marks only the source that is being read when two texts are equal', () => {
  const store = configureStore({ reducer: { voice: voiceSlice.reducer } });
  const { result } = renderHook(
    () => [
      useReadAloud({ markdown: 'Yes.', sourceId: 'first' }),
      useReadAloud({ markdown: 'Yes.', sourceId: 'second' }),
    ],
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );

  act(() => result.current[0]?.toggleReading());

  expect(result.current.map(({ isReading }) => isReading)).toEqual([true, false]);
});
