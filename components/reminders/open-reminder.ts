import { router } from 'expo-router';
import { z } from 'zod';

import { openTab } from '@/components/ui/navigation';

const aboutOneTenant = z.object({ tenantId: z.string().min(1) });

/** Opens the tenant that a reminder is about or, for several, the Dashboard. */
export function openReminder(data: unknown) {
  const tenantId = aboutOneTenant.safeParse(data).data?.tenantId;
  if (tenantId) router.push(`/tenants/${tenantId}`);
  else openTab('/');
}
