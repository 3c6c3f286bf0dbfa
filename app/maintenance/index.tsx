import { useTranslation } from 'react-i18next';

import { MaintenanceLine } from '@/components/maintenance/maintenance-line';
import { RecordList, useListState } from '@/components/pro-records/record-list';
import { Card } from '@/components/ui/card';
import { useMaintenanceList } from '@/lib/hooks/use-maintenance';

export default function MaintenanceScreen() {
  const { t } = useTranslation();
  const state = useListState();
  return (
    <RecordList
      feature="maintenance"
      state={state}
      page={useMaintenanceList(state.filter)}
      total={useMaintenanceList({ limit: 0 }).count}
      groupOf={({ status }) => t(`maintenance.statuses.${status}`)}
      renderItem={(request) => (
        <Card>
          <MaintenanceLine request={request} />
        </Card>
      )}
    />
  );
}
