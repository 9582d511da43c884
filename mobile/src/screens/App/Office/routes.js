import { OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { BillingScreen } from './billing/BillingScreen.jsx';
import { ExportScreen } from './export/ExportScreen.jsx';
import { ImportScreen } from './import/ImportScreen.jsx';
import { ReportDetailsScreen } from './reports/ReportDetailsScreen.jsx';
import { ReportScreen } from './reports/ReportScreen.jsx';
import { ReportsScreen } from './reports/ReportsScreen.jsx';

export const officeRoutes = [
  { name: 'Reports', component: ReportsScreen, roles: OFFICE_ROLES },
  { name: 'Report', component: ReportScreen, roles: OFFICE_ROLES },
  { name: 'ReportDetails', component: ReportDetailsScreen, roles: OFFICE_ROLES },
  { name: 'Billing', component: BillingScreen, roles: OFFICE_ROLES },
  { name: 'Import', component: ImportScreen, roles: OFFICE_ROLES },
  { name: 'Export', component: ExportScreen, roles: OFFICE_ROLES },
];
