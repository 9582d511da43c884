import { WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { SignatureScreen } from './SignatureScreen.jsx';

export const signatureRoutes = [{ name: 'Signature', component: SignatureScreen, roles: WORKER_ROLES, isModal: true }];
