import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLine } from '@/components/documents/document-line';
import { InspectionLine } from '@/components/inspections/inspection-line';
import { MaintenanceLine } from '@/components/maintenance/maintenance-line';
import { ApplicantLine } from '@/components/screening/applicant-line';
import { Section } from '@/components/ui/section';
import { useApplicantList } from '@/lib/hooks/use-applicants';
import { useDocumentList } from '@/lib/hooks/use-documents';
import { useInspectionList } from '@/lib/hooks/use-inspections';
import { useMaintenanceList } from '@/lib/hooks/use-maintenance';
import { type RowLimit, useRowLimit } from '@/lib/hooks/use-row-limit';
import { useCanUsePro } from '@/lib/stores/entitlement';

import { type Feature, useAddRecordAction } from './features';

const ROWS_AT_FIRST = 3;

export function ProSections({ propertyId }: { propertyId: string }) {
  const limits = {
    documents: useRowLimit(ROWS_AT_FIRST),
    inspections: useRowLimit(ROWS_AT_FIRST),
    maintenance: useRowLimit(ROWS_AT_FIRST),
    screening: useRowLimit(ROWS_AT_FIRST),
  };
  const filterOf = (feature: Feature) => ({ propertyId, limit: limits[feature].limit });
  const sectionOf = (feature: Feature) => ({ feature, propertyId, rowLimit: limits[feature] });
  const documents = useDocumentList(filterOf('documents'));
  const inspections = useInspectionList(filterOf('inspections'));
  const requests = useMaintenanceList(filterOf('maintenance'));
  const applicants = useApplicantList(filterOf('screening'));

  return (
    <>
      <ProSection {...sectionOf('documents')} count={documents.count}>
        {documents.rows.map((row) => (
          <DocumentLine key={row.id} document={row} />
        ))}
      </ProSection>
      <ProSection {...sectionOf('inspections')} count={inspections.count}>
        {inspections.rows.map((row) => (
          <InspectionLine key={row.id} inspection={row} />
        ))}
      </ProSection>
      <ProSection {...sectionOf('maintenance')} count={requests.count}>
        {requests.rows.map((row) => (
          <MaintenanceLine key={row.id} request={row} />
        ))}
      </ProSection>
      <ProSection {...sectionOf('screening')} count={applicants.count}>
        {applicants.rows.map((row) => (
          <ApplicantLine key={row.id} applicant={row} />
        ))}
      </ProSection>
    </>
  );
}

type Props = {
  feature: Feature;
  propertyId: string;
  count: number;
  rowLimit: RowLimit;
  children: ReactElement[];
};

function ProSection({ feature, propertyId, ...section }: Props) {
  const { t } = useTranslation();
  return (
    <Section
      {...section}
      title={t(`${feature}.title`)}
      emptyText={useCanUsePro() ? t(`${feature}.noneInProperty`) : t('paywall.locked')}
      add={useAddRecordAction(feature, propertyId)}
    />
  );
}
