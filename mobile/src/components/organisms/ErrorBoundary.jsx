import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { AppBar } from '../molecules/AppBar.jsx';
import { EmptyState } from '../molecules/EmptyState.jsx';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.screen}>
      <AppBar title={t('appName')} />
      <ScrollView>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: 'restart', onPress: onRestart }}
        />
      </ScrollView>
    </View>
  );
}

/** Offers a restart after a rendering error. The restart opens the stored session again, with its queues. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const buildStyles = (colors) => ({ screen: { flex: 1, backgroundColor: colors.background } });
