import { OFFICE_ROLES, ROLES } from '@wrenchbook/domain/users/roles.js';
import { ArticleFormScreen } from './ArticleFormScreen.jsx';
import { ArticleScreen } from './ArticleScreen.jsx';
import { ArticlesScreen } from './ArticlesScreen.jsx';

export const articleRoutes = [
  { name: 'Articles', component: ArticlesScreen, roles: ROLES },
  { name: 'Article', component: ArticleScreen, roles: ROLES },
  { name: 'ArticleForm', component: ArticleFormScreen, roles: OFFICE_ROLES, isModal: true },
];
