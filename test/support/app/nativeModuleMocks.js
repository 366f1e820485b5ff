// Native modules that jest-expo does not mock.
import 'react-native-gesture-handler/jestSetup';
import './videoMocks.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock.js').bottomSheetMock);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

// FlashList renders no rows until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 9000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 9000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));
