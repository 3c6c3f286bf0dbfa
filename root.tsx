import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@/lib/services/services';

void preventAutoHideAsync();

const routes = require.context('./app');

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
