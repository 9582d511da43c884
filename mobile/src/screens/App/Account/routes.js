import { ROLES } from '@wrenchbook/domain/users/roles.js';
import { InboxScreen } from '../Inbox/InboxScreen.jsx';
import { SyncStatusScreen } from '../Sync/SyncStatusScreen.jsx';
import { AccountScreen } from './AccountScreen.jsx';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen, roles: ROLES },
  { name: 'Inbox', component: InboxScreen, roles: ROLES },
  { name: 'SyncStatus', component: SyncStatusScreen, roles: ROLES },
];
