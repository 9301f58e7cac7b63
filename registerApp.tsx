import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { ServicesProvider } from '@/providers/services';
import type { Services } from '@/types/services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** For services that render: `overlay` lies above the routes, and `Root` wraps both. */
export function registerApp(
  services: Services,
  overlay?: ReactNode,
  Root: ComponentType<{ children: ReactNode }> = Fragment
): void {
  function App() {
    return (
      <ServicesProvider services={services}>
        <Root>
          <ExpoRoot context={routeContext} />
          {overlay}
        </Root>
      </ServicesProvider>
    );
  }
  registerRootComponent(App);
}
