import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { NotFound } from '@/components/ui/not-found';
import { Notice } from '@/components/ui/notice';
import { useMarkAsSold, usePropertyDetails } from '@/lib/hooks/use-properties';
import { useEndingWarnings } from '@/lib/hooks/use-tenancy';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useToday } from '@/lib/stores/today';
import { saleSchema } from '@/lib/validations/property';

export default function MarkAsSoldScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const property = usePropertyDetails(id);
  const today = useToday();
  const markAsSold = useMarkAsSold();
  const warnings = useEndingWarnings();
  const form = useZodForm(saleSchema(today), { soldOn: property?.soldOn ?? today });
  if (!property) return <NotFound />;

  return (
    <FormScreen
      title={t('tenancy.markAsSold')}
      subtitle={property.name}
      form={form}
      warningOf={({ soldOn }) => warnings.ofSale({ id, soldOn })}
      save={({ soldOn }) => markAsSold.runAsync({ id, soldOn })}
    >
      <Card className="p-4">
        <DateField name="soldOn" label={t('tenancy.soldOn')} required />
      </Card>
      <Notice message={t('tenancy.soldMessage')} />
    </FormScreen>
  );
}
