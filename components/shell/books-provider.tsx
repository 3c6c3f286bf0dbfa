import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo, useState } from 'react';

import { prepareDatabase } from '@/lib/db/prepare';
import { createQueryClient } from '@/lib/hooks/query-client';
import { useCatchUp } from '@/lib/hooks/use-catch-up';
import { DatabaseContext } from '@/lib/hooks/use-database';
import { FormatsContext } from '@/lib/hooks/use-formats';
import { useSettings } from '@/lib/hooks/use-settings';
import { createFormats } from '@/lib/i18n/formats';
import { suggestedCurrency } from '@/lib/rules/currencies';
import { useServices } from '@/lib/services/services';

/** Opens the database. If that throws, the root layout's error boundary offers Retry. */
export function BooksProvider({ children }: PropsWithChildren) {
  const { openDatabase } = useServices();
  const [db] = useState(() => prepareDatabase(openDatabase()));
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={db}>
      <QueryClientProvider client={queryClient}>
        <CaughtUp>
          <FormatsProvider>{children}</FormatsProvider>
        </CaughtUp>
      </QueryClientProvider>
    </DatabaseContext>
  );
}

/** No figure is shown before the months owed since the last visit are in it. */
function CaughtUp({ children }: PropsWithChildren) {
  return useCatchUp() ? children : null;
}

function FormatsProvider({ children }: PropsWithChildren) {
  const { region } = useServices();
  const currency = useSettings()?.currency ?? suggestedCurrency(region.currency);
  const formats = useMemo(() => createFormats(region, currency), [region, currency]);
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}
