export type RemoveListener = () => void;

/** Delivers events. State that has a current value belongs in a zustand store instead. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly addListener = (listener: (event: Event) => void): RemoveListener => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
