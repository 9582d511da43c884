import { OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { ApiKeysScreen } from './apiKeys/ApiKeysScreen.jsx';
import { BrandingScreen } from './branding/BrandingScreen.jsx';
import { CompanySettingsScreen } from './company/CompanySettingsScreen.jsx';
import { NotificationRulesScreen } from './notificationRules/NotificationRulesScreen.jsx';
import { TeamScreen } from './team/TeamScreen.jsx';
import { UserFormScreen } from './team/UserFormScreen.jsx';
import { UserScreen } from './team/UserScreen.jsx';

export const settingsRoutes = [
  { name: 'Team', component: TeamScreen, roles: OFFICE_ROLES },
  { name: 'User', component: UserScreen, roles: OFFICE_ROLES },
  { name: 'UserForm', component: UserFormScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'CompanySettings', component: CompanySettingsScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'Branding', component: BrandingScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'NotificationRules', component: NotificationRulesScreen, roles: OFFICE_ROLES },
  { name: 'ApiKeys', component: ApiKeysScreen, roles: ['admin'] },
];
