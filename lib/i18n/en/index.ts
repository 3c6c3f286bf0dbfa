import { articles } from './articles';
import { attachments } from './attachments';
import { backup } from './backup';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { expenses } from './expenses';
import { figures } from './figures';
import { inspections } from './inspections';
import { maintenance } from './maintenance';
import { more } from './more';
import { notes } from './notes';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { properties } from './properties';
import { reminders } from './reminders';
import { rent } from './rent';
import { reports } from './reports';
import { screening } from './screening';
import { settings } from './settings';
import { shell } from './shell';
import { tenancy } from './tenancy';
import { tenants } from './tenants';
import { validation } from './validation';

export const en = {
  articles,
  attachments,
  backup,
  common,
  dashboard,
  documents,
  expenses,
  figures,
  inspections,
  maintenance,
  more,
  notes,
  onboarding,
  paywall,
  properties,
  reminders,
  rent,
  reports,
  screening,
  settings,
  shell,
  tenancy,
  tenants,
  validation,
};
