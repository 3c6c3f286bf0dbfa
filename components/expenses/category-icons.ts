import type { IconName } from '@/components/ui/icon';
import type { Expense } from '@/lib/db/schema';

export const CATEGORY_ICONS: Record<Expense['category'], IconName> = {
  repairs: 'construct',
  insurance: 'shield-checkmark',
  tax: 'library',
  mortgageInterest: 'stats-chart',
  utilities: 'flash',
  management: 'briefcase',
  supplies: 'cart',
  other: 'pricetag',
};
