import { EMPLOYEE_ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { WorkOrderScreen } from './detail/WorkOrderScreen.jsx';
import { WorkOrderFormScreen } from './form/WorkOrderFormScreen.jsx';
import { AddPartsScreen } from './parts/AddPartsScreen.jsx';
import { PlanPartsScreen } from './parts/PlanPartsScreen.jsx';

export const workOrderRoutes = [
  { name: 'WorkOrder', component: WorkOrderScreen, roles: WORKER_ROLES },
  { name: 'WorkOrderForm', component: WorkOrderFormScreen, roles: EMPLOYEE_ROLES, isModal: true },
  { name: 'AddParts', component: AddPartsScreen, roles: WORKER_ROLES, isModal: true },
  { name: 'PlanParts', component: PlanPartsScreen, roles: EMPLOYEE_ROLES, isModal: true },
];
