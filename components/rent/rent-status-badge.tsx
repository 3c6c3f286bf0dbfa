import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import type { RentStatus } from '@/lib/rules/rent-status';

const LOOKS = {
  late: { tone: 'danger', icon: 'alert-circle' },
  pending: { tone: 'warning', icon: 'time' },
  partial: { tone: 'info', icon: 'contrast' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
} as const;

export function RentStatusBadge({ status }: { status: RentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`rent.statuses.${status}`)} tone={LOOKS[status].tone} />;
}

export function RentStatusTile({ status }: { status: RentStatus }) {
  return <IconTile {...LOOKS[status]} />;
}
