import { EMPLOYEE_ROLES, OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { PartFigureScreen } from './parts/PartFigureScreen.jsx';
import { PartFormScreen } from './parts/PartFormScreen.jsx';
import { PartScreen } from './parts/PartScreen.jsx';
import { StockHistoryScreen } from './stock/StockHistoryScreen.jsx';
import { RestockScreen } from './warehouses/RestockScreen.jsx';
import { WarehouseScreen } from './warehouses/WarehouseScreen.jsx';

export const inventoryRoutes = [
  { name: 'Part', component: PartScreen, roles: EMPLOYEE_ROLES },
  { name: 'PartForm', component: PartFormScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'PartFigure', component: PartFigureScreen, roles: EMPLOYEE_ROLES },
  { name: 'StockHistory', component: StockHistoryScreen, roles: EMPLOYEE_ROLES },
  { name: 'Warehouse', component: WarehouseScreen, roles: EMPLOYEE_ROLES },
  { name: 'Restock', component: RestockScreen, roles: EMPLOYEE_ROLES, isModal: true },
];
