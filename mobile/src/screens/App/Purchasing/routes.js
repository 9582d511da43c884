import { EMPLOYEE_ROLES, OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { AddOrderLinesScreen } from './orders/AddOrderLinesScreen.jsx';
import { PurchaseOrderFormScreen } from './orders/PurchaseOrderFormScreen.jsx';
import { PurchaseOrderScreen } from './orders/PurchaseOrderScreen.jsx';
import { ReceiveDeliveryScreen } from './receiving/ReceiveDeliveryScreen.jsx';
import { PartsToOrderScreen } from './reordering/PartsToOrderScreen.jsx';
import { SupplierFormScreen } from './suppliers/SupplierFormScreen.jsx';
import { SupplierScreen } from './suppliers/SupplierScreen.jsx';

export const purchasingRoutes = [
  { name: 'PurchaseOrder', component: PurchaseOrderScreen, roles: EMPLOYEE_ROLES },
  { name: 'PurchaseOrderForm', component: PurchaseOrderFormScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'AddOrderLines', component: AddOrderLinesScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'ReceiveDelivery', component: ReceiveDeliveryScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'PartsToOrder', component: PartsToOrderScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'Supplier', component: SupplierScreen, roles: EMPLOYEE_ROLES },
  { name: 'SupplierForm', component: SupplierFormScreen, roles: OFFICE_ROLES, isModal: true },
];
