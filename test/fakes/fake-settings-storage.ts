import type { SettingsStorage } from "@/domain/ports/storage";

export class FakeSettingsStorage implements SettingsStorage {
  readonly items = new Map<string, string>();
  isDiskFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDiskFull) throw new Error(`No space left to write key ${key}`);
    this.items.set(key, value);
  }
}
