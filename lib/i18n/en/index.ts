import { common } from './common';
import { dashboard } from './dashboard';
import { expenses } from './expenses';
import { more } from './more';
import { onboarding } from './onboarding';
import { properties } from './properties';
import { rent } from './rent';
import { shell } from './shell';
import { tenants } from './tenants';
import { validation } from './validation';

export const en = {
  common,
  dashboard,
  expenses,
  more,
  onboarding,
  properties,
  rent,
  shell,
  tenants,
  validation,
};
