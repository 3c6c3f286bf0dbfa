import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import {
  type BillingOutcome,
  unlocksPro,
  usePurchase,
  useRestorePurchases,
} from '@/lib/hooks/use-billing';
import { FREE_PROPERTY_LIMIT } from '@/lib/rules/limits';

import { Plans } from './plans';
import { useShowOutcome } from './use-show-outcome';

/** Routes show it in place of a locked screen, so a purchase lands the landlord where they were going. */
export function Paywall({ onUnlocked }: { onUnlocked?: () => void }) {
  const { t } = useTranslation();
  const showOutcome = useShowOutcome();
  const purchase = usePurchase(showOutcome);
  const restore = useRestorePurchases(showOutcome);
  // Given with each call, so that it does not run once the landlord has left this screen.
  const whileOpen = {
    onSuccess: (outcome: BillingOutcome) => unlocksPro(outcome) && onUnlocked?.(),
  };

  return (
    <Screen>
      <View className="pointer-events-none -mt-16">
        <Hero
          eyebrow={t('paywall.eyebrow')}
          title={t('paywall.title')}
          message={t('paywall.message', { limit: FREE_PROPERTY_LIMIT })}
        >
          <Icon name="sparkles" color="accent-text" size={36} />
        </Hero>
      </View>
      <Card className="p-3.5">
        <View className="flex-row flex-wrap gap-y-2">
          {t('paywall.benefits', { returnObjects: true }).map((benefit) => (
            <View key={benefit} className="min-w-[49%] max-w-full flex-row items-center gap-2 pr-1">
              <Icon name="checkmark-circle" color="accent-text" size={16} />
              <Text variant="detail" className="shrink">
                {benefit}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Plans
        buying={purchase.isPending ? purchase.variables : undefined}
        disabled={purchase.isPending || restore.isPending}
        onBuy={(product) => purchase.mutate(product, whileOpen)}
      />

      <View className="flex-row flex-wrap justify-center">
        <Button
          label={t('paywall.restore')}
          look="quiet"
          small
          busy={restore.isPending}
          disabled={purchase.isPending}
          onPress={() => restore.mutate(undefined, whileOpen)}
        />
        <Button
          label={t('articles.terms.title')}
          look="quiet"
          small
          onPress={() => router.push('/settings/terms')}
        />
        <Button
          label={t('articles.privacy.title')}
          look="quiet"
          small
          onPress={() => router.push('/settings/privacy')}
        />
      </View>
    </Screen>
  );
}
