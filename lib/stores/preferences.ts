import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preferences = { appearance: 'system' | 'light' | 'dark'; hapticsOn: boolean };

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', hapticsOn: true }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
