import { EMPLOYEE_ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { WorkOrderScreen } from './detail/WorkOrderScreen.jsx';
import { WorkOrderFormScreen } from './form/WorkOrderFormScreen.jsx';

export const workOrderRoutes = [
  { name: 'WorkOrder', component: WorkOrderScreen, roles: WORKER_ROLES },
  { name: 'WorkOrderForm', component: WorkOrderFormScreen, roles: EMPLOYEE_ROLES, isModal: true },
];
