import { useTranslation } from 'react-i18next';

import { Card } from './card';
import { Figure } from './figure';
import { ProgressBar } from './progress-bar';

/** A score out of 100. It renders nothing without one. */
export function ScoreCard({ score }: { score: number | null }) {
  const { t } = useTranslation();
  if (score === null) return null;
  return (
    <Card className="gap-2.5 p-4">
      <Figure
        headline
        label={t('common.score')}
        value={String(score)}
        caption={t('common.scoreHint')}
      />
      <ProgressBar part={score} whole={100} />
    </Card>
  );
}
