import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext, DetailPaneContext } from '#context/contexts.js';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';
import { ActionBar } from '../molecules/ActionBar.jsx';
import { AppBar } from '../molecules/AppBar.jsx';
import { ConnectionBanner } from './ConnectionBanner.jsx';

/**
 * A pushed screen, or the detail pane of a split view: toolbar, connection banner, content and pinned actions, which
 * rise above the keyboard. `isModal` shows a cross instead of the back arrow. `toolbarContent` goes below the title.
 */
export function Screen({
  isModal = false,
  hasBanner = true,
  toolbarContent,
  primaryAction,
  secondaryAction,
  children,
  ...appBarProps
}) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isDetailPane = useContext(DetailPaneContext);
  const navigationProps = isDetailPane ? {} : { [isModal ? 'onClose' : 'onBack']: navigation.goBack };
  const hasActions = Boolean(primaryAction || secondaryAction);

  return (
    <View style={styles.screen}>
      <AppBar {...navigationProps} {...appBarProps}>
        {toolbarContent}
      </AppBar>
      {hasBanner && !isDetailPane && <ConnectionBanner />}
      <View style={styles.content}>
        <BottomInsetContext value={hasActions ? 0 : insets.bottom}>{children}</BottomInsetContext>
      </View>
      {hasActions && (
        // The keyboard covers the bottom inset, so the bar gives that padding up while it is open.
        <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - spacing.md) }}>
          <ActionBar primaryAction={primaryAction} secondaryAction={secondaryAction} />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
