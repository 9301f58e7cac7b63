import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from '@/providers/services';
import type { Services } from '@/types/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }
  registerRootComponent(App);
}
