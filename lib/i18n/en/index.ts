import { articles } from './articles';
import { common } from './common';
import { dashboard } from './dashboard';
import { expenses } from './expenses';
import { figures } from './figures';
import { more } from './more';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { properties } from './properties';
import { rent } from './rent';
import { reports } from './reports';
import { settings } from './settings';
import { shell } from './shell';
import { tenants } from './tenants';
import { validation } from './validation';

export const en = {
  articles,
  common,
  dashboard,
  expenses,
  figures,
  more,
  onboarding,
  paywall,
  properties,
  rent,
  reports,
  settings,
  shell,
  tenants,
  validation,
};
