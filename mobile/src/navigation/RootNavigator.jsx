import { NavigationContainer } from '@react-navigation/native';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OnlineQueryProvider } from '#context/OnlineQueryProvider.jsx';
import { OverlayProvider } from '#context/OverlayProvider.jsx';
import { useSignInLink } from '#hooks/accounts/useSignInLink.js';
import { useSession } from '#hooks/useSession.js';
import { useStartup } from '#hooks/useStartup.js';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { LinkSignInScreen } from '#screens/Auth/LinkSignInScreen.jsx';
import { AppNavigator } from './AppNavigator.jsx';
import { AuthNavigator } from './AuthNavigator.jsx';

// Toolbars and bottom bars handle the top and bottom insets themselves.
const SIDE_EDGES = ['left', 'right'];

export function RootNavigator() {
  const theme = useAppTheme();
  const styles = useStyles(buildStyles);
  const session = useSession();
  const isReady = useStartup();
  const [link, clearLink] = useSignInLink();
  if (!isReady) return null;

  return (
    <SafeAreaView edges={SIDE_EDGES} style={styles.root}>
      {/* The key drops every screen, sheet and query of the previous account. */}
      <View key={session?.token} style={styles.root} aria-hidden={Boolean(link)} collapsable={false}>
        <OnlineQueryProvider>
          <NavigationContainer theme={theme.navigation}>
            <OverlayProvider>{session ? <AppNavigator /> : <AuthNavigator />}</OverlayProvider>
          </NavigationContainer>
        </OnlineQueryProvider>
      </View>
      {link && <LinkSignInScreen key={link.token} link={link} onClose={clearLink} />}
    </SafeAreaView>
  );
}

const buildStyles = (colors) => ({ root: { flex: 1, backgroundColor: colors.background } });
