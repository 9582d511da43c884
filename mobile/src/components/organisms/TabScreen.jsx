import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '#context/contexts.js';
import { useLayout } from '#hooks/useLayout.js';
import { useRows } from '#hooks/useRows.js';
import { useSyncStatus } from '#hooks/useSyncStatus.js';
import { Column } from '../atoms/Column.jsx';
import { AppBar } from '../molecules/AppBar.jsx';
import { ConnectionBanner } from './ConnectionBanner.jsx';
import { TimerBar } from './labor/TimerBar.jsx';

function MainAppBar({ actions = [], ...appBarProps }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, label } = useSyncStatus();
  const unreadCount = useRows('notification', { read: false }).length;

  const syncAction = { icon, label: `${t('title')}: ${label}`, onPress: () => navigation.navigate('SyncStatus') };
  const inboxAction = {
    icon: 'bell-outline',
    label: t('inbox:buttonLabel', { count: unreadCount }),
    count: unreadCount,
    onPress: () => navigation.navigate('Inbox'),
  };
  return <AppBar actions={[...actions, syncAction, inboxAction]} {...appBarProps} />;
}

/** A screen of the bottom tabs: a toolbar with the sync state and the inbox, the content, and the running timer. */
export function TabScreen({ toolbarContent, children, ...appBarProps }) {
  const insets = useSafeAreaInsets();
  const { hasNavigationRail } = useLayout();
  // Without a rail, the tab bar covers the bottom inset.
  const bottomInset = hasNavigationRail ? insets.bottom : 0;

  return (
    <Column flex={1}>
      <MainAppBar {...appBarProps}>{toolbarContent}</MainAppBar>
      <ConnectionBanner />
      <BottomInsetContext value={bottomInset}>
        <Column flex={1}>{children}</Column>
        <TimerBar />
      </BottomInsetContext>
    </Column>
  );
}
