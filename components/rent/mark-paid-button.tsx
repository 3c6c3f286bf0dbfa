import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormats } from '@/lib/hooks/use-formats';
import { useMarkPaid, useOldestUnpaid, useUndoMarkPaid } from '@/lib/hooks/use-mark-paid';
import { yearOf } from '@/lib/rules/periods';
import { amountOwed } from '@/lib/rules/rent-status';
import { showToast } from '@/lib/stores/toast';
import { useToday } from '@/lib/stores/today';

const DOUBLE_TAP_MS = 600;

// Shared by all rows: after a tap the next month, or the next tenant, is under the same finger.
let lastTapAt = 0;

function isDoubleTap() {
  const sinceLastTap = Date.now() - lastTapAt;
  lastTapAt = Date.now();
  return sinceLastTap > 0 && sinceLastTap < DOUBLE_TAP_MS;
}

/** Settles the tenant's oldest unpaid month in one tap. It renders nothing when they owe none. */
export function MarkPaidButton({ tenantId, name }: { tenantId: string; name: string }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const thisYear = yearOf(useToday());
  const oldest = useOldestUnpaid(tenantId);
  const markPaid = useMarkPaid();
  const undo = useUndoMarkPaid();
  if (!oldest) return null;
  const words = {
    name,
    amount: money.format(amountOwed(oldest)),
    month: (yearOf(oldest.month) === thisYear ? dates.monthName : dates.shortMonth)(oldest.month),
  };

  function offerUndo(instalmentId: string | null) {
    if (!instalmentId) return;
    showToast({
      kind: 'success',
      message: t('rent.markedPaid', words),
      action: { label: t('common.undo'), onPress: () => undo.run({ instalmentId, tenantId }) },
    });
  }

  return (
    <Button
      label={t('rent.markPaid', words)}
      icon="checkmark"
      look="tinted"
      small
      className="mx-3.5 mb-3"
      onPress={() => {
        if (!isDoubleTap()) markPaid.run(oldest, offerUndo);
      }}
    />
  );
}
