import { AllRequestsScreen } from './AllRequestsScreen.jsx';
import { RequestFormScreen } from './RequestFormScreen.jsx';
import { RequestScreen } from './RequestScreen.jsx';

export const portalRoutes = [
  { name: 'WorkOrder', component: RequestScreen, roles: ['portal'] },
  { name: 'RequestForm', component: RequestFormScreen, roles: ['portal'], isModal: true },
  { name: 'AllRequests', component: AllRequestsScreen, roles: ['portal'] },
];
