import { createStore } from "zustand/vanilla";
import type { BluetoothMonitor } from "@/domain/bluetooth/bluetooth-monitor";
import type { TimerHandle } from "@/domain/common/time";
import type {
  Advertisement,
  BleCentral,
  BleCentralError,
} from "@/domain/ports/ble-central";
import { SERVICE_UUID } from "@/domain/protocol/gatt";

export const SCAN_DURATION_MS = 15_000;
/** Android refuses a sixth scan in 30 s; the extra second covers the difference between clocks. */
const THROTTLE_WINDOW_MS = 31_000;
const MAX_SCANS_PER_WINDOW = 5;
/** A smaller change in signal strength is noise, and would make the list flicker. */
const MIN_RSSI_CHANGE_DB = 6;

export type ScanState = {
  phase:
    | "idle"
    | "waiting"
    | "scanning"
    | "finished"
    | "locationOff"
    | "failed";
  /** The `performance.now()` at which `waiting` or `scanning` ends. */
  endsAtMs: number;
  /** In order of discovery, so that a row never moves under a finger. */
  advertisements: Advertisement[];
};

export class ModuleScanner {
  readonly store = createStore<ScanState>(() => ({
    phase: "idle",
    endsAtMs: 0,
    advertisements: [],
  }));
  private startTimesMs: number[] = [];
  private stopRadioScan: (() => void) | null = null;
  private timer: TimerHandle | undefined;
  private requestCount = 0;
  private hasBeenThrottled = false;

  constructor(
    private readonly bleCentral: BleCentral,
    private readonly bluetooth: BluetoothMonitor,
  ) {}

  /** Starts a 15 s scan. It stays `idle` while the Bluetooth monitor reports a problem. */
  async scanModules(): Promise<void> {
    this.resetScan();
    this.hasBeenThrottled = false;
    const requestCount = this.requestCount;
    const problem = await this.bluetooth.checkBluetooth();
    if (problem || requestCount !== this.requestCount) return;
    const oldestStartMs = this.startTimesMs.at(-MAX_SCANS_PER_WINDOW);
    const waitMs =
      (oldestStartMs ?? Number.NEGATIVE_INFINITY) +
      THROTTLE_WINDOW_MS -
      performance.now();
    if (waitMs > 0) this.delayScan(waitMs);
    else this.startRadioScan();
  }

  stopScan(phase: ScanState["phase"] = "finished"): void {
    this.requestCount += 1;
    clearTimeout(this.timer);
    this.stopRadioScan?.();
    this.stopRadioScan = null;
    this.store.setState({ phase });
  }

  resetScan(): void {
    this.stopScan("idle");
    this.store.setState({ advertisements: [] });
  }

  private delayScan(waitMs: number): void {
    this.stopScan("idle");
    this.store.setState({
      phase: "waiting",
      endsAtMs: performance.now() + waitMs,
    });
    this.timer = setTimeout(() => this.startRadioScan(), waitMs);
  }

  private startRadioScan(): void {
    const nowMs = performance.now();
    this.startTimesMs = [...this.startTimesMs, nowMs].slice(
      -MAX_SCANS_PER_WINDOW,
    );
    this.store.setState({
      phase: "scanning",
      endsAtMs: nowMs + SCAN_DURATION_MS,
    });
    this.timer = setTimeout(() => this.stopScan(), SCAN_DURATION_MS);
    this.stopRadioScan = this.bleCentral.startScan(
      SERVICE_UUID,
      (advertisement) => this.addAdvertisement(advertisement),
      (error) => this.handleScanError(error),
    );
  }

  private addAdvertisement(received: Advertisement): void {
    const { advertisements } = this.store.getState();
    const known = advertisements.find(
      ({ bleDeviceId }) => bleDeviceId === received.bleDeviceId,
    );
    if (!known) {
      this.store.setState({ advertisements: [...advertisements, received] });
      return;
    }
    const name = received.name ?? known.name;
    const rssiDbm = received.rssiDbm ?? known.rssiDbm;
    const rssiChangeDb = Math.abs((rssiDbm ?? 0) - (known.rssiDbm ?? 0));
    if (name === known.name && rssiChangeDb < MIN_RSSI_CHANGE_DB) return;
    this.store.setState({
      advertisements: advertisements.map((entry) =>
        entry === known ? { ...known, name, rssiDbm } : entry,
      ),
    });
  }

  private handleScanError({ code }: BleCentralError): void {
    // Android reports every failure to start with this code, so a second one is not throttling.
    if (code === "scanThrottled" && !this.hasBeenThrottled) {
      this.hasBeenThrottled = true;
      this.delayScan(THROTTLE_WINDOW_MS);
      return;
    }
    this.stopScan(code === "locationOff" ? "locationOff" : "failed");
    void this.bluetooth.checkBluetooth();
  }
}
