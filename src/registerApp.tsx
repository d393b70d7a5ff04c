import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the fonts and the settings have loaded.
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
