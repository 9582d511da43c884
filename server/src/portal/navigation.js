import { OFFICE_ROLES, ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';

const TABS = [
  { section: 'workOrders', labelKey: 'requests', path: '/portal', icon: 'mdiClipboardTextOutline', roles: ['portal'] },
  { section: 'workOrders', path: '/portal/work-orders', icon: 'mdiClipboardTextOutline', roles: WORKER_ROLES },
  { section: 'equipment', path: '/portal/equipment', icon: 'mdiFridgeIndustrialOutline', roles: ROLES },
  { section: 'hours', path: '/portal/hours', icon: 'mdiTimerSand', roles: ['portal'] },
  { section: 'import', path: '/portal/import', icon: 'mdiTableArrowUp', roles: OFFICE_ROLES },
  { section: 'articles', path: '/portal/articles', icon: 'mdiBookOpenOutline', roles: ROLES },
  { section: 'account', path: '/portal/account', icon: 'mdiAccountCircleOutline', roles: ROLES },
];

export function listTabs(role) {
  return TABS.filter((tab) => tab.roles.includes(role));
}
