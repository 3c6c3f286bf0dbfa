import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/expenses/category-icons';
import { useStopRepeatAction } from '@/components/expenses/repeat-field';
import { Button } from '@/components/ui/button';
import { RowsCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListScreen } from '@/components/ui/list-screen';
import { Row } from '@/components/ui/row';
import { useRepeatList } from '@/lib/hooks/use-expenses';
import { useFormats } from '@/lib/hooks/use-formats';
import { joinFacts } from '@/lib/rules/text';

export default function RepeatingExpensesScreen() {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const stopAction = useStopRepeatAction();
  return (
    <ListScreen
      title={t('expenses.repeating')}
      subtitle={t('expenses.repeatingSubtitle')}
      items={useRepeatList()}
      renderItem={(repeat) => (
        <RowsCard>
          <Row
            leading={<IconTile icon={CATEGORY_ICONS[repeat.category]} />}
            title={t(`expenses.categories.${repeat.category}`)}
            captions={[
              joinFacts(repeat.propertyName ?? t('expenses.general'), repeat.vendor),
              joinFacts(
                t(`expenses.frequencies.${repeat.frequency}`),
                t('expenses.nextOn', { date: dates.day(repeat.nextOn) }),
              ),
            ]}
            value={money.format(repeat.amount)}
          />
          <Button {...stopAction(repeat.id)} look="quiet" small />
        </RowsCard>
      )}
      empty={
        <EmptyState
          icon="repeat"
          title={t('expenses.noRepeats')}
          message={t('expenses.noRepeatsMessage')}
        />
      }
    />
  );
}
