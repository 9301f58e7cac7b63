import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesProvider } from '@/providers/services';
import type { Services } from '@/types/services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** `overlay` is rendered above the routes, for a service that has an interface of its own. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </ServicesProvider>
    );
  }
  registerRootComponent(App);
}
