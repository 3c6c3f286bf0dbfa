import { useTranslation } from 'react-i18next';

import { RentStatusBadge } from '@/components/rent/rent-status-badge';
import { Initials } from '@/components/ui/initials';
import { Row } from '@/components/ui/row';
import type { TenantSummary } from '@/lib/db/tenants';
import { useFormats } from '@/lib/hooks/use-formats';
import { joinFacts } from '@/lib/rules/text';

type Props = { tenant: TenantSummary; caption?: string; onPress?: () => void };

export function TenantLine({
  tenant: { fullName, status, balance, rentStatus },
  caption,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Row
      leading={<Initials name={fullName} />}
      title={fullName}
      captions={[
        joinFacts(caption, t(`tenants.statuses.${status}`)),
        balance < 0 && t('tenants.inCredit', { amount: money.format(-balance) }),
      ]}
      value={balance > 0 ? money.format(balance) : undefined}
      trailing={<RentStatusBadge status={rentStatus} />}
      onPress={onPress}
    />
  );
}
