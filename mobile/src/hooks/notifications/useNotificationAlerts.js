import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../useEnvironment.js';
import { useSession } from '../useSession.js';
import { useOpenNotification } from './useOpenNotification.js';

// After a day offline, the inbox badge counts the rest.
const MAX_ALERTS_PER_PULL = 3;

/** Raises a local alert for each unread notification that sync brings, and opens its record when it is tapped. */
export function useNotificationAlerts() {
  const { t } = useTranslation('inbox');
  const { notifications } = useAdapters();
  const { store, database } = useSession().syncClient;
  const openNotification = useOpenNotification();
  const channelName = t('title');

  const handleAlertPress = useEffectEvent(({ notificationId }) => {
    const notification = database.getRow('notification', notificationId);
    if (notification) openNotification(notification);
  });

  useEffect(() => {
    notifications.requestPermission(channelName);
    return notifications.subscribeToPresses((data) => handleAlertPress(data));
  }, [notifications, channelName]);

  useEffect(() => {
    let knownRows = database.listRows('notification');
    return store.subscribe(() => {
      const rows = database.listRows('notification');
      if (rows === knownRows) return;
      const knownIds = new Set(knownRows.map((row) => row.id));
      const newRows = rows.filter((row) => !row.read && !knownIds.has(row.id));
      knownRows = rows;
      for (const { id, title, body } of newRows.slice(-MAX_ALERTS_PER_PULL)) {
        notifications.showAlert({ title, body, data: { notificationId: id } });
      }
    });
  }, [notifications, store, database]);
}
