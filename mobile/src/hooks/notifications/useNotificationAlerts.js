import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../useEnvironment.js';
import { useSession } from '../useSession.js';

// After a day offline, the inbox badge counts the rest.
const MAX_ALERTS_PER_PULL = 3;

/** Raises a local alert for each new unread notification, and calls `onPress(notification)` for a tapped one. */
export function useNotificationAlerts(onPress) {
  const { t } = useTranslation('inbox');
  const { notifications } = useAdapters();
  const { store, database } = useSession().syncClient;
  const channelName = t('title');

  const handleAlertPress = useEffectEvent(({ notificationId }) => {
    const notification = database.getRow('notification', notificationId);
    if (notification) onPress(notification);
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
