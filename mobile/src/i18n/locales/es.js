import errors from '@wrenchbook/domain/locales/es/errors.json';
import imports from '@wrenchbook/domain/locales/es/imports.json';
import terms from '@wrenchbook/domain/locales/es/terms.json';
import account from './es/account.json';
import articles from './es/articles.json';
import attachments from './es/attachments.json';
import auth from './es/auth.json';
import checklists from './es/checklists.json';
import common from './es/common.json';
import customers from './es/customers.json';
import equipment from './es/equipment.json';
import inbox from './es/inbox.json';
import inventory from './es/inventory.json';
import labor from './es/labor.json';
import office from './es/office.json';
import portal from './es/portal.json';
import purchasing from './es/purchasing.json';
import schedule from './es/schedule.json';
import settings from './es/settings.json';
import signature from './es/signature.json';
import sync from './es/sync.json';
import workOrders from './es/workOrders.json';

export const es = {
  account,
  articles,
  attachments,
  auth,
  checklists,
  common,
  customers,
  equipment,
  errors,
  imports,
  inbox,
  inventory,
  labor,
  office,
  portal,
  purchasing,
  schedule,
  settings,
  signature,
  sync,
  terms,
  workOrders,
};
