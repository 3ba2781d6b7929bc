import type { ModuleServices } from "@/composition/create-module-services";

const COMMAND_TIMEOUT_MS = 3000;
/** An 8 s connect, then three `info` requests. */
const CONNECT_TIMEOUT_MS = 8000 + 3 * COMMAND_TIMEOUT_MS;

/** Records each spinner that is shown for longer than its timeout. */
export class SpinnerMonitor {
  readonly overdueSpinners: string[] = [];

  watchServices({ dosing, link, relays }: ModuleServices): () => void {
    const stopFunctions = [
      this.watchSpinner(
        "dose",
        dosing.store,
        (state) => state.activeDose?.phase === "starting",
      ),
      this.watchSpinner("stop", dosing.store, (state) => state.isStopping),
      this.watchSpinner(
        "relay 0",
        relays.store,
        (state) => state.pendingStates[0] !== undefined,
      ),
      this.watchSpinner(
        "relay 1",
        relays.store,
        (state) => state.pendingStates[1] !== undefined,
      ),
      this.watchSpinner(
        "connect",
        link.store,
        ({ state }) => state === "connecting",
        CONNECT_TIMEOUT_MS,
      ),
    ];
    return () => {
      for (const stopWatching of stopFunctions) stopWatching();
    };
  }

  private watchSpinner(
    name,
    store,
    isSpinning,
    timeoutMs = COMMAND_TIMEOUT_MS,
  ): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, previousState) => {
      if (isSpinning(state) === isSpinning(previousState)) return;
      clearTimeout(timer);
      if (!isSpinning(state)) return;
      timer = setTimeout(() => this.overdueSpinners.push(name), timeoutMs + 1);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }
}
