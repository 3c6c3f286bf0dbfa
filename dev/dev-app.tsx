import { Suspense, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';

import { DevMenu } from './menu/dev-menu';
import { createDevServices } from './services';

const servicesReady = createDevServices();

export function DevApp() {
  return (
    <Suspense>
      <AppWithMenu />
    </Suspense>
  );
}

function AppWithMenu() {
  const services = use(servicesReady);
  const [launches, setLaunches] = useState(0);
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <Root key={launches} services={services} />
      </View>
      <DevMenu services={services} relaunch={() => setLaunches(launches + 1)} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
