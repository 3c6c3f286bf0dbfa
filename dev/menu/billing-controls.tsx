import { useState } from 'react';

import type { BillingFake, Conditions } from '../billing-fake';
import { DevButton, DevGroup } from './controls';

const RESULTS = ['success', 'cancelled', 'pending', 'network', 'notAllowed'] as const;
const SLOW_MS = 3000;

export function BillingControls({ billing }: { billing: BillingFake }) {
  const [{ nextResult, delayMs, isOffline }, setShown] = useState(billing.conditions);
  const set = (changes: Partial<Conditions>) => setShown({ ...billing.setConditions(changes) });

  async function changeStore(change: () => unknown) {
    await change();
    billing.announce();
  }

  return (
    <>
      <DevGroup title="Next purchase or restore">
        {RESULTS.map((result) => (
          <DevButton
            key={result}
            label={result}
            isOn={result === nextResult}
            onPress={() => set({ nextResult: result })}
          />
        ))}
      </DevGroup>
      <DevGroup title="Store">
        <DevButton
          label="Slow"
          isOn={delayMs > 0}
          onPress={() => set({ delayMs: delayMs > 0 ? 0 : SLOW_MS })}
        />
        <DevButton
          label="Offline"
          isOn={isOffline}
          onPress={() => set({ isOffline: !isOffline })}
        />
        <DevButton
          label="Grant Pro"
          onPress={() => void changeStore(() => billing.purchase('doorbook.pro.yearly'))}
        />
        <DevButton
          label="Approve pending"
          onPress={() => void changeStore(billing.approvePending)}
        />
        <DevButton label="Lapse" onPress={() => void changeStore(billing.lapse)} />
        <DevButton
          label="Legacy receipt"
          onPress={() => void changeStore(billing.addLegacyReceipt)}
        />
      </DevGroup>
    </>
  );
}
