import { RecordList, useListState } from '@/components/pro-records/record-list';
import { ApplicantLine } from '@/components/screening/applicant-line';
import { Card } from '@/components/ui/card';
import { useApplicantList } from '@/lib/hooks/use-applicants';

export default function ScreeningScreen() {
  const state = useListState();
  return (
    <RecordList
      feature="screening"
      state={state}
      page={useApplicantList(state.filter)}
      total={useApplicantList({ limit: 0 }).count}
      groupOf={(applicant) => applicant.propertyName}
      renderItem={(applicant) => (
        <Card>
          <ApplicantLine applicant={applicant} />
        </Card>
      )}
    />
  );
}
