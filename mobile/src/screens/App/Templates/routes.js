import { OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { CustomFieldsScreen } from '../CustomFields/CustomFieldsScreen.jsx';
import { TemplateFormScreen } from './TemplateFormScreen.jsx';
import { TemplatesScreen } from './TemplatesScreen.jsx';

export const templateRoutes = [
  { name: 'Templates', component: TemplatesScreen, roles: OFFICE_ROLES },
  { name: 'TemplateForm', component: TemplateFormScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'CustomFields', component: CustomFieldsScreen, roles: OFFICE_ROLES },
];
