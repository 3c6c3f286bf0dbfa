import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Fact } from '@/components/ui/fact';
import { FormPage } from '@/components/ui/form/form-page';
import { NotFound } from '@/components/ui/not-found';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Spinner } from '@/components/ui/spinner';
import { useFormats } from '@/lib/hooks/use-formats';
import { useReport } from '@/lib/hooks/use-report';
import { exportCsv, exportPdf } from '@/lib/reports/export';
import type { Report } from '@/lib/reports/report';
import { joinFacts } from '@/lib/rules/text';
import type { ReportRequest } from '@/lib/validations/report';

import { ReportTable } from './report-table';
import { useShareExport } from './use-share-export';

export function ReportPreview({ request }: { request: ReportRequest }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { data: report, isError } = useReport(request);
  if (isError) return <NotFound />;

  return (
    <FormPage wide footer={<ExportButtons report={report} />}>
      <ScreenHeader
        title={report?.title}
        subtitle={report && joinFacts(report.subject, dates.range(report.range))}
      />
      {!report && <Spinner />}
      {report?.rows.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      )}
      {report && report.rows.length > 0 && (
        <>
          <Totals report={report} />
          <ReportTable report={report} />
        </>
      )}
    </FormPage>
  );
}

function Totals({ report: { columns, rows, totals } }: { report: Report }) {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  if (!totals) return null;
  return (
    <Card className="gap-2.5 p-4">
      <Fact label={t('reports.rows')} value={number(rows.length)} />
      {columns.map(({ heading }, index) => {
        const total = totals.cells[index];
        return (
          typeof total === 'number' && (
            <Fact
              key={heading}
              label={t('reports.totalOf', { column: heading.toLowerCase() })}
              value={money.format(total)}
            />
          )
        );
      })}
    </Card>
  );
}

function ExportButtons({ report }: { report: Report | undefined }) {
  const { t } = useTranslation();
  const shareExport = useShareExport();
  const button = (exportFile: typeof exportCsv) => ({
    disabled: !report?.rows.length,
    className: 'grow',
    onPress: () => report && shareExport((tools) => exportFile(report, tools)),
  });
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('reports.exportCsv')}
        icon="grid-outline"
        look="outline"
        {...button(exportCsv)}
      />
      <Button label={t('reports.exportPdf')} icon="document-outline" {...button(exportPdf)} />
    </View>
  );
}
