import { InspectionLine } from '@/components/inspections/inspection-line';
import { RecordList, useListState } from '@/components/pro-records/record-list';
import { Card } from '@/components/ui/card';
import { useInspectionList } from '@/lib/hooks/use-inspections';

export default function InspectionsScreen() {
  const state = useListState();
  return (
    <RecordList
      feature="inspections"
      state={state}
      page={useInspectionList(state.filter)}
      total={useInspectionList({ limit: 0 }).count}
      renderItem={(inspection) => (
        <Card>
          <InspectionLine inspection={inspection} />
        </Card>
      )}
    />
  );
}
