import { Platform } from 'react-native';

function requireSetting(name, value) {
  if (!value) {
    throw new Error(`Required setting ${name} is not set`);
  }
  return value;
}

/** Reads the build's settings. Expo inlines a variable only where its full name is written out. */
export function readAppSettings() {
  return {
    firebaseOptions: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    },
    signInCountries: (process.env.EXPO_PUBLIC_SIGN_IN_COUNTRIES || 'IN').split(/\s*,\s*/),
    googleClientId: Platform.select({
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  };
}
