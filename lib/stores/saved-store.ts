import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store kept in AsyncStorage under `name`. List it in load-stores.ts, which reads it at launch. */
export const createSavedStore = <State>(name: string, defaults: State) =>
  create<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
