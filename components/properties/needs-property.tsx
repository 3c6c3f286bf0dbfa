import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePropertyNames } from '@/lib/hooks/use-properties';

import { useAddPropertyAction } from './use-add-property-action';

/** Holds back a form that could not be saved until there is a property. */
export function NeedsProperty({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const addProperty = useAddPropertyAction();
  if (usePropertyNames().length > 0) return children;

  return (
    <Screen>
      <EmptyState
        icon="home-outline"
        title={t('properties.neededTitle')}
        message={t('properties.neededMessage')}
        action={addProperty}
      />
    </Screen>
  );
}
