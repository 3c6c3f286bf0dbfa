import { toDay } from '@/lib/rules/calendar';

import { addGeneratedPortfolio } from '../portfolios/generated';
import { addSamplePortfolio } from '../portfolios/sample';
import { stretchBooks } from '../portfolios/stretch';
import { DevButton, DevGroup } from './controls';
import type { DevMenuProps } from './dev-menu';

export function PortfolioControls({ services, relaunch }: DevMenuProps) {
  function loadSample() {
    addSamplePortfolio(services.openDatabase(), services.files, toDay(new Date()));
    relaunch();
  }

  function loadLarge() {
    addGeneratedPortfolio(
      services.openDatabase(),
      { properties: 100, years: 10, seed: 1 },
      toDay(new Date()),
    );
    relaunch();
  }

  function stretch() {
    stretchBooks(services.openDatabase());
    relaunch();
  }

  return (
    <DevGroup title="Add to the books">
      <DevButton label="Load sample portfolio" onPress={loadSample} />
      <DevButton label="Load large portfolio" onPress={loadLarge} />
      <DevButton label="Stretch names and amounts" onPress={stretch} />
    </DevGroup>
  );
}
