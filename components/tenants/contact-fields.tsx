import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/form/text-field';

export function ContactFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="fullName" label={t('tenants.name')} kind="name" required />
      <TextField name="phone" label={t('tenants.phone')} kind="phone" />
      <TextField name="email" label={t('tenants.email')} kind="email" />
    </>
  );
}
