import { EMPLOYEE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { UnscheduledScreen } from './UnscheduledScreen.jsx';

export const scheduleRoutes = [{ name: 'UnscheduledWorkOrders', component: UnscheduledScreen, roles: EMPLOYEE_ROLES }];
