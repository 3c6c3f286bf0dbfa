import { useLocalSearchParams } from 'expo-router';

import { ProForm } from '@/components/paywall/locks';
import { ApplicantForm } from '@/components/screening/applicant-form';
import { NotFound } from '@/components/ui/not-found';
import { useApplicantDetails } from '@/lib/hooks/use-applicants';

export default function EditApplicantScreen() {
  const applicant = useApplicantDetails(useLocalSearchParams<{ id: string }>().id);
  return <ProForm>{applicant ? <ApplicantForm applicant={applicant} /> : <NotFound />}</ProForm>;
}
