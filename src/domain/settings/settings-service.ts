import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import type { SettingsStorage } from "@/domain/ports/storage";
import {
  DEFAULT_SETTINGS,
  SETTING_SCHEMAS,
  type SettingName,
  type Settings,
} from "./settings";

export const getSettingKey = (name: SettingName): string => `settings.${name}`;

export class SettingsService {
  readonly store = createStore<Settings>(() => DEFAULT_SETTINGS);

  constructor(private readonly storage: SettingsStorage) {}

  /** Never rejects: a missing or unreadable setting keeps its default. */
  async loadSettings(): Promise<void> {
    const names = Object.keys(SETTING_SCHEMAS) as SettingName[];
    await Promise.allSettled(
      names.map(async (name) => {
        const json = await this.storage.getItem(getSettingKey(name));
        if (json === null) return;
        const value = v.parse(SETTING_SCHEMAS[name], JSON.parse(json));
        this.store.setState({ [name]: value });
      }),
    );
  }

  /** Rejects, and changes nothing, when the write fails. */
  async saveSetting<Name extends SettingName>(
    name: Name,
    value: Settings[Name],
  ): Promise<void> {
    await this.storage.setItem(getSettingKey(name), JSON.stringify(value));
    this.store.setState({ [name]: value });
  }

  /** Proceeds even when the write fails, so that a full disk cannot lock the grower out. */
  async completeOnboarding(): Promise<void> {
    await this.saveSetting("hasCompletedOnboarding", true).catch(() =>
      this.store.setState({ hasCompletedOnboarding: true }),
    );
  }
}
