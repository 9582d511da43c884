import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createDeviceAdapters } from '#services/device/createDeviceAdapters.js';
import { App } from './src/App.jsx';

SplashScreen.preventAutoHideAsync();
const adapters = createDeviceAdapters();

function Root() {
  return <App adapters={adapters} defaultServerUrl={process.env.EXPO_PUBLIC_SERVER_URL} />;
}

registerRootComponent(Root);
