import errors from '@wrenchbook/domain/locales/en/errors.json';
import imports from '@wrenchbook/domain/locales/en/imports.json';
import terms from '@wrenchbook/domain/locales/en/terms.json';
import account from './en/account.json';
import articles from './en/articles.json';
import attachments from './en/attachments.json';
import auth from './en/auth.json';
import checklists from './en/checklists.json';
import common from './en/common.json';
import customers from './en/customers.json';
import equipment from './en/equipment.json';
import inbox from './en/inbox.json';
import inventory from './en/inventory.json';
import labor from './en/labor.json';
import office from './en/office.json';
import portal from './en/portal.json';
import purchasing from './en/purchasing.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import signature from './en/signature.json';
import sync from './en/sync.json';
import workOrders from './en/workOrders.json';

export const en = {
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
