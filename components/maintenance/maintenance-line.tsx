import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { SwipeRow } from '@/components/ui/swipe-row';
import type { MaintenanceSummary } from '@/lib/db/maintenance';
import { useFormats } from '@/lib/hooks/use-formats';
import { NEXT_STATUS } from '@/lib/rules/maintenance';
import { joinFacts } from '@/lib/rules/text';
import { useCanUsePro } from '@/lib/stores/entitlement';

import { STATUS_LOOKS, useChangeStatus } from './use-change-status';

export function MaintenanceLine({ request }: { request: MaintenanceSummary }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { moveTo, openMenu } = useChangeStatus();
  const { id, title, status, priority, cost } = request;
  const next = NEXT_STATUS[status];

  const row = (
    <Row
      leading={<IconTile {...STATUS_LOOKS[status]} />}
      title={title}
      captions={[
        joinFacts(request.propertyName, cost !== null && money.format(cost)),
        joinFacts(
          t(`maintenance.statuses.${status}`),
          dates.day(request.closedOn ?? request.openedOn),
        ),
      ]}
      trailing={
        priority !== 'normal' && (
          <Badge
            label={t(`maintenance.priorities.${priority}`)}
            tone={priority === 'urgent' ? 'danger' : 'muted'}
          />
        )
      }
      onPress={() => router.push(`/maintenance/${id}`)}
    />
  );
  if (!useCanUsePro()) return row;

  return (
    <SwipeRow label={t(`maintenance.moves.${next}`)} onSwipe={() => moveTo(request, next)}>
      <View className="-mr-3 flex-1">{row}</View>
      <IconButton
        label={t('maintenance.changeStatusOf', { title })}
        icon="ellipsis-vertical"
        look="quiet"
        onPress={() => openMenu(request)}
      />
    </SwipeRow>
  );
}
