import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/attachments/attachments-field';
import { ProField } from '@/components/paywall/locks';
import { Button } from '@/components/ui/button';

export function ReceiptField({ savedId }: { savedId: string | null | undefined }) {
  const { t } = useTranslation();
  return (
    <>
      <ProField label={t('expenses.receipt')}>
        <AttachmentsField
          name="receipts"
          label={t('expenses.receipt')}
          addLabel={t('expenses.addReceipt')}
          max={1}
        />
      </ProField>
      {/* Replaced, not pushed: the receipt could be deleted there while this form still lists it. */}
      {savedId && (
        <Button
          label={t('expenses.openReceipt')}
          look="outline"
          small
          onPress={() => router.replace(`/documents/${savedId}`)}
        />
      )}
    </>
  );
}
