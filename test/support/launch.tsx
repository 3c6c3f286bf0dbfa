import { resolve } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { AppState, Dimensions } from 'react-native';

import { ServicesContext } from '@/lib/services/services';
import { savedStores } from '@/lib/stores/load-stores';
import { closeOverlay } from '@/lib/stores/overlay';
import { hideToast } from '@/lib/stores/toast';

import { createBooks, TODAY } from './books';
import { createTestServices } from './services';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const routes = requireContext(resolve('app'));

beforeEach(async () => {
  for (const store of savedStores) store.setState(store.getInitialState());
  await AsyncStorage.clear();
});

/** Starts the app on its real routes. Any other option replaces the service of that name. */
export async function launch({
  db = createBooks(),
  url = '/',
  today = TODAY,
  size = PHONE,
  ...standIns
} = {}) {
  jest.useFakeTimers({ now: new Date(`${today}T12:00`) });
  closeOverlay();
  hideToast();
  setWindow(size);

  const services = { ...createTestServices(db, standIns.files), ...standIns };
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location={url} />
    </ServicesContext>,
  );
  await flush();
  return { db, ...services };
}

/** Lets writes, refreshes and navigation finish. Each pass renders what the last one started. */
export async function flush() {
  for (let pass = 0; pass < 4; pass++) await act(() => jest.advanceTimersByTimeAsync(20));
}

function setWindow(size) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

export async function resizeTo(size) {
  act(() => setWindow(size));
  await flush();
}

const appStateListeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function emitForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
}

export async function returnToForeground({ today } = {}) {
  if (today) jest.setSystemTime(new Date(`${today}T12:00`));
  emitForeground();
  await flush();
}
