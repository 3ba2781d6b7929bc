import type { TimerHandle } from "@/domain/common/time";

/** Each delay runs from the previous failure. */
const RECONNECT_DELAYS_MS = [2000, 4000, 8000];

export class ReconnectSchedule {
  private attemptCount = 0;
  private timer: TimerHandle | undefined;

  /** Returns false, and schedules nothing, once every attempt has been used. */
  scheduleAttempt(runAttempt: () => void): boolean {
    const delayMs = RECONNECT_DELAYS_MS[this.attemptCount];
    if (delayMs === undefined) return false;
    this.attemptCount += 1;
    this.timer = setTimeout(runAttempt, delayMs);
    return true;
  }

  resetAttempts(): void {
    clearTimeout(this.timer);
    this.attemptCount = 0;
  }
}
