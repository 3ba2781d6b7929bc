import type { KeepAwake } from "@/domain/ports/device";

export class FakeKeepAwake implements KeepAwake {
  readonly activeTags = new Set<string>();

  activate(tag: string): void {
    this.activeTags.add(tag);
  }

  deactivate(tag: string): void {
    this.activeTags.delete(tag);
  }
}
