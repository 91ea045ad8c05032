import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import '../locales';

// The default of one second is too short on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The real icon is a text glyph, which would become part of each row's accessible name and text content.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// react-native-element-dropdown opens its menu only after it has measured its position.
beforeEach(() => {
  const { measureInWindow } = jest.requireActual('@react-native/jest-preset/jest/MockNativeMethods').default;
  measureInWindow.mockImplementation((onMeasure: (...frame: number[]) => void) => onMeasure(0, 0, 400, 48));
});
