import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getReactNativePersistence } from 'firebase/auth';
import { BackHandler } from 'react-native';
import PagerView from 'react-native-pager-view';
import { DateTimePicker } from './DateTimePicker.js';
import { documents } from './documents.js';
import { createMediaDeviceServices } from './mediaDeviceServices.js';

export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}

function createNetwork() {
  // The default reachability check polls a third-party address. The session tracks the app's own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}

const backButton = {
  /** Calls `onPress` instead of navigating back, until the returned function is called. */
  interceptPress(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};

/** The services that the phone itself provides. They need no settings and run in Expo Go. */
export function createDeviceServices() {
  return {
    ...createMediaDeviceServices(),
    network: createNetwork(),
    backButton,
    documents,
    PagerView,
    DateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
