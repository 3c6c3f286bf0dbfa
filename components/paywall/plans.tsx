import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Spinner } from '@/components/ui/spinner';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useProducts } from '@/lib/hooks/use-billing';
import { isSubscription, productsOnOffer } from '@/lib/rules/entitlement';
import type { Product } from '@/lib/rules/store-listing';
import { useEntitlementStore } from '@/lib/stores/entitlement';

const ICONS = { monthly: 'today', yearly: 'calendar', lifetime: 'infinite' } as const;

type Props = { buying: Product | undefined; disabled: boolean; onBuy: (product: Product) => void };

export function Plans({ buying, disabled, onBuy }: Props) {
  const { t } = useTranslation();
  const prices = useProducts();
  const { source } = useEntitlementStore();
  const products = productsOnOffer(source);
  if (products.length === 0)
    return <Notice tone="success" icon="checkmark-circle" message={t('paywall.alreadyPro')} />;

  return (
    <>
      {isSubscription(source) && <Notice tone="warning" message={t('paywall.subscriberWarning')} />}
      {products.map((product) => (
        <Tappable
          key={product.id}
          disabled={disabled}
          onPress={() => onBuy(product)}
          className="rounded-card border border-accent bg-card"
        >
          <Row
            leading={<IconTile icon={ICONS[product.plan]} />}
            title={t(`paywall.plans.${product.plan}.name`)}
            captions={[
              product === buying
                ? t('paywall.inProgress')
                : t(`paywall.plans.${product.plan}.terms`),
            ]}
            value={
              product === buying
                ? undefined
                : prices.data?.find(({ id }) => id === product.id)?.price
            }
            trailing={(product === buying || prices.isLoading) && <Spinner />}
          />
        </Tappable>
      ))}
      {prices.isError && (
        <Notice
          message={t('paywall.pricesUnavailable')}
          actions={[{ label: t('common.retry'), onPress: () => void prices.refetch() }]}
        />
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {t('paywall.renewal')}
      </Text>
    </>
  );
}
