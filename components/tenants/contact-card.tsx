import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { useOpenLink } from '@/lib/hooks/use-open-link';
import { callLink, emailLink, textLink } from '@/lib/rules/contact-links';

const BUTTON = { look: 'outline', small: true, className: 'grow' } as const;

export function ContactCard({
  contact: { phone, email },
}: {
  contact: Record<'phone' | 'email', string | null>;
}) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (phone === null && email === null) return null;
  return (
    <TitledCard title={t('tenants.contact')} icon="person-outline">
      <Fact label={t('tenants.phone')} value={phone} />
      <Fact label={t('tenants.email')} value={email} />
      <View className="flex-row flex-wrap gap-2">
        {phone !== null && (
          <>
            <Button
              {...BUTTON}
              label={t('tenants.call')}
              icon="call-outline"
              onPress={() => openLink(callLink(phone))}
            />
            <Button
              {...BUTTON}
              label={t('tenants.text')}
              icon="chatbubble-outline"
              onPress={() => openLink(textLink(phone))}
            />
          </>
        )}
        {email !== null && (
          <Button
            {...BUTTON}
            label={t('tenants.email')}
            icon="mail-outline"
            onPress={() => openLink(emailLink(email))}
          />
        )}
      </View>
    </TitledCard>
  );
}
