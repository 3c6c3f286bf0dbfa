import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRestore } from '@/components/backup/use-restore';
import { CURRENCY_OPTIONS, monthOptions } from '@/components/settings/options';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SelectField } from '@/components/ui/form/choice-fields';
import { FormPage } from '@/components/ui/form/form-page';
import { Hero } from '@/components/ui/hero';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/lib/hooks/use-formats';
import { useCreateSettings } from '@/lib/hooks/use-settings';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { settingsSchema } from '@/lib/validations/settings';

export function Onboarding() {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const createSettings = useCreateSettings();
  const restore = useRestore();
  const form = useZodForm(settingsSchema, { currency: money.currency, taxYearStartMonth: '1' });
  const getStarted = form.handleSubmit((settings) => createSettings.run(settings));

  return (
    <FormProvider {...form}>
      <FormPage
        footer={
          <>
            <Button label={t('onboarding.getStarted')} onPress={() => void getStarted()} />
            <Button label={t('backup.restore')} look="quiet" small onPress={restore} />
          </>
        }
      >
        <Text variant="brand">{t('common.appName')}</Text>
        <Hero
          eyebrow={t('onboarding.eyebrow')}
          title={t('onboarding.title')}
          message={t('onboarding.message')}
        >
          <Logo size={56} />
        </Hero>
        <Card className="gap-4 p-4">
          <SelectField name="currency" label={t('settings.currency')} options={CURRENCY_OPTIONS} />
          <SelectField
            name="taxYearStartMonth"
            label={t('settings.taxYearStart')}
            options={monthOptions(dates)}
          />
        </Card>
      </FormPage>
    </FormProvider>
  );
}
