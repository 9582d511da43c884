import { useContext, useMemo, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { usePreference } from '#hooks/useEnvironment.js';
import { createTheme } from '#themes/createTheme.js';
import { AppThemeContext, SessionContext } from './contexts.js';

const subscribeToNothing = () => () => {};

function useCompanyColor(field) {
  const session = useContext(SessionContext);
  return useSyncExternalStore(
    session?.syncClient.store.subscribe ?? subscribeToNothing,
    () => session?.syncClient.database.getRow('company', session.user.companyId)?.[field],
  );
}

export function AppThemeProvider({ children }) {
  const deviceColorScheme = useColorScheme();
  const [themeMode] = usePreference('themeMode');
  const primaryColor = useCompanyColor('primaryColor');
  const accentColor = useCompanyColor('accentColor');
  const colorScheme = themeMode === 'system' ? deviceColorScheme : themeMode;
  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor }, colorScheme),
    [primaryColor, accentColor, colorScheme],
  );

  return (
    <AppThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paper}>{children}</PaperThemeProvider>
    </AppThemeContext>
  );
}
