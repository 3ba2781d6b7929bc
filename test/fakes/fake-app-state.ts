import { Emitter, type RemoveListener } from "@/domain/common/emitter";
import type { AppStateSource } from "@/domain/ports/device";

export class FakeAppState implements AppStateSource {
  isForeground = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isForeground: boolean) => void): RemoveListener {
    return this.changes.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
