import { EMPLOYEE_ROLES, OFFICE_ROLES, ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { EquipmentScreen } from './detail/EquipmentScreen.jsx';
import { EquipmentFormScreen } from './form/EquipmentFormScreen.jsx';
import { EquipmentListScreen } from './list/EquipmentListScreen.jsx';
import { MaintenanceScheduleFormScreen } from './maintenance/MaintenanceScheduleFormScreen.jsx';

export const equipmentRoutes = [
  { name: 'EquipmentList', component: EquipmentListScreen, roles: WORKER_ROLES },
  { name: 'Equipment', component: EquipmentScreen, roles: ROLES },
  { name: 'EquipmentForm', component: EquipmentFormScreen, roles: EMPLOYEE_ROLES, isModal: true },
  { name: 'MaintenanceScheduleForm', component: MaintenanceScheduleFormScreen, roles: OFFICE_ROLES, isModal: true },
];
