import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/attachments/thumbnail';
import { InspectionBadge } from '@/components/inspections/inspection-line';
import { RecordMenu } from '@/components/pro-records/record-menu';
import { useShareExport } from '@/components/reports/use-share-export';
import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { NotFound } from '@/components/ui/not-found';
import { ScoreCard } from '@/components/ui/score-card';
import { Screen } from '@/components/ui/screen';
import { TextCard } from '@/components/ui/text-card';
import { useFormats } from '@/lib/hooks/use-formats';
import { useDeleteInspection, useInspectionDetails } from '@/lib/hooks/use-inspections';
import { exportInspectionPdf } from '@/lib/reports/inspection-pdf';
import { joinFacts } from '@/lib/rules/text';
import { useServices } from '@/lib/services/services';

export default function InspectionScreen() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { files } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const inspection = useInspectionDetails(id);
  const remove = useDeleteInspection();
  const shareExport = useShareExport();
  if (!inspection) return <NotFound />;
  const title = t('inspections.heading', { type: t(`inspections.types.${inspection.type}`) });

  return (
    <Screen
      title={title}
      subtitle={joinFacts(inspection.propertyName, dates.day(inspection.date))}
      badge={<InspectionBadge inspection={inspection} />}
      actions={<RecordMenu feature="inspections" id={id} title={title} remove={remove} />}
    >
      <ScoreCard score={inspection.score} />
      <TextCard title={t('common.notes')} text={inspection.notes} />
      {inspection.photoUris.length > 0 && (
        <TitledCard title={t('inspections.photos')} icon="images-outline">
          <View className="flex-row flex-wrap gap-2">
            {inspection.photoUris.map((path, index) => (
              <Thumbnail
                key={path}
                uri={files.documentUri(path)}
                label={t('attachments.photo', { number: index + 1 })}
              />
            ))}
          </View>
        </TitledCard>
      )}
      <Button
        label={t('inspections.sharePdf')}
        icon="share-outline"
        onPress={() => shareExport((tools) => exportInspectionPdf(inspection, tools))}
      />
    </Screen>
  );
}
