import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { MenuSheet } from './MenuSheet.jsx';

/** Returns the toolbar actions of a detail screen: Edit when `onEdit` is given, and a menu of `menuActions`. */
export function useDetailActions({ title, onEdit, menuActions }) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const showMenu = () => showOverlay(MenuSheet, { title, actions: menuActions });

  return [
    onEdit && { icon: 'pencil-outline', label: t('edit'), onPress: onEdit },
    menuActions.length > 0 && { icon: 'dots-vertical', label: t('moreActions'), onPress: showMenu },
  ];
}
