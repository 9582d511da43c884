import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSessionStore } from '#hooks/useEnvironment.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSyncStore } from '#hooks/useSession.js';
import { FirstSyncScreen } from '#screens/App/Sync/FirstSyncScreen.jsx';
import { ChoosePasswordScreen } from '#screens/Auth/ChoosePasswordScreen.jsx';
import { MainTabs } from './MainTabs.jsx';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere on a screen goes back, which competes with the swipes between tabs.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Forms slide up but stay ordinary stack screens: a native modal would cover the sheets and toasts above the navigator.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false };

export function AppNavigator() {
  const { role } = useCurrentUser();
  const hasRows = useSyncStore((state) => state.hasRows);
  const shouldOfferPassword = useSessionStore((state) => state.shouldOfferPassword);
  if (shouldOfferPassword) return <ChoosePasswordScreen />;
  if (!hasRows) return <FirstSyncScreen />;

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Group navigationKey={role}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {ROUTES.filter((route) => route.roles.includes(role)).map(({ name, component, isModal }) => (
          <Stack.Screen key={name} name={name} component={component} options={isModal ? MODAL_OPTIONS : undefined} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
