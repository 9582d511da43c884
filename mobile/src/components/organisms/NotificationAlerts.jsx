import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { HasOverlayContext } from '#context/contexts.js';
import { useNotificationAlerts } from '#hooks/notifications/useNotificationAlerts.js';
import { useOpenNotification } from '#hooks/notifications/useOpenNotification.js';

/** Raises alerts, and opens a tapped one's record once no sheet or camera, which would stay on top of it, is open. */
export function NotificationAlerts() {
  const hasOverlay = useContext(HasOverlayContext);
  const openNotification = useOpenNotification();
  const deferredNotificationRef = useRef(null);

  useNotificationAlerts((notification) => {
    if (hasOverlay) deferredNotificationRef.current = notification;
    else openNotification(notification);
  });

  const openDeferredNotification = useEffectEvent(() => {
    if (deferredNotificationRef.current) openNotification(deferredNotificationRef.current);
    deferredNotificationRef.current = null;
  });
  useEffect(() => {
    if (!hasOverlay) openDeferredNotification();
  }, [hasOverlay]);

  return null;
}
