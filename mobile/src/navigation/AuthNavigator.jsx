import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServerUrl } from '#hooks/useEnvironment.js';
import { MagicLinkScreen } from '#screens/Auth/MagicLinkScreen.jsx';
import { ServerScreen } from '#screens/Auth/ServerScreen.jsx';
import { SignInScreen } from '#screens/Auth/SignInScreen.jsx';
import { SignUpScreen } from '#screens/Auth/SignUpScreen.jsx';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  const [serverUrl] = useServerUrl();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {serverUrl ? (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
          <Stack.Screen name="Server" component={ServerScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstServer" component={ServerScreen} />
      )}
    </Stack.Navigator>
  );
}
