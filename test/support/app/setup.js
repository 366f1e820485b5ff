import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// Firestore listeners update components at times that a test cannot wrap in act().
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

// react-native-drawer-layout triggers this warning on import.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const printWarning = console.warn;
let consoleErrors = [];

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  consoleErrors = [];
  jest
    .spyOn(console, 'warn')
    .mockImplementation((...args) => LIBRARY_WARNING_PATTERN.test(args[0]) || printWarning(...args));
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    if (!ACT_WARNING_PATTERN.test(args[0])) {
      consoleErrors.push(format(...args));
    }
  });
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
