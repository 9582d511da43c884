import { EMPLOYEE_ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { CustomerFormScreen } from './CustomerFormScreen.jsx';
import { CustomerScreen } from './detail/CustomerScreen.jsx';
import { HoursBankScreen } from './hoursBanks/HoursBankScreen.jsx';

export const customerRoutes = [
  { name: 'Customer', component: CustomerScreen, roles: WORKER_ROLES },
  { name: 'CustomerForm', component: CustomerFormScreen, roles: EMPLOYEE_ROLES, isModal: true },
  { name: 'HoursBank', component: HoursBankScreen, roles: [...EMPLOYEE_ROLES, 'portal'] },
];
