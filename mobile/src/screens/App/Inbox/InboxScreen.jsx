import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useOpenNotification } from '#hooks/notifications/useOpenNotification.js';
import { useRows } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { sortNewestFirst } from '#repositories/ordering.js';
import { NotificationCard } from './NotificationCard.jsx';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const save = useSave();
  const openNotification = useOpenNotification();
  const notifications = sortNewestFirst(useRows('notification'));
  const unreadNotifications = notifications.filter((notification) => !notification.read);

  function handleMarkAllRead() {
    save(unreadNotifications.map((notification) => buildUpdate('notification', notification, { read: true })));
  }

  return (
    <Screen title={t('title')}>
      <RecordList
        items={notifications}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        header={
          notifications.length > 0 && (
            <SectionHeader
              title={t('unread', { count: unreadNotifications.length })}
              action={unreadNotifications.length > 0 && { label: t('markAllRead'), onPress: handleMarkAllRead }}
            />
          )
        }
        empty={<EmptyState icon="bell-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
