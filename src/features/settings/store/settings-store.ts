import { create } from "zustand";
import { showToast } from "../../../components/toast";
import { DEFAULT_SETTINGS, type Settings } from "../../../core/model/settings";
import type { Storage } from "../../../core/storage/storage";
import { WRITE_FAILURE_MESSAGE } from "../../../core/text/user-facing-error";

interface SettingsState {
  readonly settings: Settings;
  readonly repository?: Storage["settings"];
}

const useSettingsStore = create<SettingsState>(() => ({ settings: DEFAULT_SETTINGS }));

/** Reads the settings at launch, and again after a restore or an erasure. */
export async function loadSettings({ settings: repository }: Storage): Promise<void> {
  useSettingsStore.setState({ repository, settings: await repository.get() });
}

export function getSettings(): Settings {
  return useSettingsStore.getState().settings;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.settings[key]);
}

/** Applies `changes` at once and stores them. If that fails, tells the user and returns false. */
export async function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  const { settings, repository } = useSettingsStore.getState();
  useSettingsStore.setState({ settings: { ...settings, ...changes } });
  try {
    await repository?.update(changes);
    return true;
  } catch {
    showToast(WRITE_FAILURE_MESSAGE);
    return false;
  }
}
