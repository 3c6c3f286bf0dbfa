import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLine } from '@/components/documents/document-line';
import { RecordList, useListState } from '@/components/pro-records/record-list';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { useDocumentCounts, useDocumentList } from '@/lib/hooks/use-documents';
import { sumOf } from '@/lib/rules/money';
import { DOCUMENT_TYPES } from '@/lib/validations/document';

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const state = useListState();
  const [type, setType] = useState('');
  const counts = useDocumentCounts(state.filter.propertyId);
  const options = [
    { value: '', label: t('common.all'), count: sumOf(counts, ({ count }) => count) },
    ...DOCUMENT_TYPES.map((value) => ({
      value,
      label: t(`documents.types.${value}`),
      count: counts.find((row) => row.type === value)?.count ?? 0,
    })),
  ];

  return (
    <RecordList
      feature="documents"
      state={state}
      page={useDocumentList({ ...state.filter, type: type || undefined })}
      total={useDocumentList({ limit: 0 }).count}
      renderItem={(document) => (
        <Card>
          <DocumentLine document={document} />
        </Card>
      )}
    >
      <Chips label={t('documents.type')} options={options} value={type} onChange={setType} />
    </RecordList>
  );
}
