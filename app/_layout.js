export { RootLayout as default } from '../src/features/shell/RootLayout.js';
export { CrashScreen as ErrorBoundary } from '../src/features/shell/ErrorScreens.js';
