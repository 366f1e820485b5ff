import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment } from 'react';
import { ServicesContext } from './src/contexts/ServicesContext.js';

const routeContext = require.context('./app');

/** Registers the route tree with `services`. `Frame` optionally wraps the app. */
export function registerApp(services, Frame = Fragment) {
  SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Frame>
          <ExpoRoot context={routeContext} />
        </Frame>
      </ServicesContext>
    );
  });
}
