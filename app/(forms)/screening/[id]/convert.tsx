import { useLocalSearchParams } from 'expo-router';

import { ProForm } from '@/components/paywall/locks';
import { NewTenantForm } from '@/components/tenants/new-tenant-form';
import { NotFound } from '@/components/ui/not-found';
import { useApplicantDetails, useConvertApplicant } from '@/lib/hooks/use-applicants';

export default function ConvertApplicantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicant = useApplicantDetails(id);
  const convert = useConvertApplicant();
  if (!applicant) return <NotFound />;

  return (
    <ProForm>
      <NewTenantForm prefill={applicant} save={(tenant) => convert.runAsync({ id, tenant })} />
    </ProForm>
  );
}
