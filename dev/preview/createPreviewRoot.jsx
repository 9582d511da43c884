import { App } from '@wrenchbook/mobile/App.jsx';
import { TextInput } from 'react-native';
import { createBrowserAdapters } from './adapters/createBrowserAdapters.js';

/** The `server` query parameter names another server than the one that `npm run dev` starts. */
export async function createPreviewRoot() {
  // The bottom sheet calls this React Native function, which react-native-web has under its older name only.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  document.head.insertAdjacentHTML('beforeend', '<style>input:focus, textarea:focus { outline: none }</style>');

  const adapters = await createBrowserAdapters();
  const serverUrl = new URLSearchParams(location.search).get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL;

  return function PreviewRoot() {
    return <App adapters={adapters} defaultServerUrl={serverUrl} />;
  };
}
