import { LANGUAGE_CODES } from '@field-visit/domain';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/storage';

const SETTINGS_KEY = 'settings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGE_CODES] as const;
export const DATA_SAVER_MODES = ['off', 'videos', 'media'] as const;

/** Preferences of the phone, shared by everyone who signs in on it. */
export interface Settings {
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  /** Which files are sent on Wi-Fi only. */
  dataSaver: (typeof DATA_SAVER_MODES)[number];
}

const DEFAULT_SETTINGS: Settings = { appearance: 'system', language: 'system', dataSaver: 'off' };

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(storage: KeyValueStorage) {
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);
  return {
    state,

    async restoreSettings(): Promise<void> {
      const values = await storage.getMany([SETTINGS_KEY]);
      state.setState(JSON.parse(values[SETTINGS_KEY] ?? '{}') as Partial<Settings>);
    },

    async updateSettings(changes: Partial<Settings>): Promise<void> {
      const settings = { ...state.getState(), ...changes };
      await storage.setMany({ [SETTINGS_KEY]: JSON.stringify(settings) });
      state.setState(settings);
    },
  };
}
