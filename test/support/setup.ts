// Replaces native modules with the mocks that their libraries publish.
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// Metro resolves this to its source. In the CommonJS build the Babel plugin misses the gestures' worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_algorithm: string, text: string) => createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 64 }),
  };
});
// The preset's Modal never calls onDismiss, which iOS does after `visible` becomes false.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function Modal(props: import('react-native').ModalProps) {
    const isHidden = props.visible === false;
    const reportDismissal = useEffectEvent(() => props.onDismiss?.());
    useEffect(() => {
      if (isHidden) reportDismissal();
    }, [isHidden]);
    return isHidden ? null : createElement('Modal', props);
  }
  return { __esModule: true, default: Modal };
});

configure({ asyncUtilTimeout: 10_000 });
