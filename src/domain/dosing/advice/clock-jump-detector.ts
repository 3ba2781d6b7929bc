import { MS_PER_SECOND } from "@/domain/common/time";

const MIN_JUMP_MS = MS_PER_SECOND;

function getClockOffsetMs(): number {
  return Date.now() - performance.now();
}

/**
 * Detects a change of the phone's clock by comparing it with `performance.now()`. That stops
 * while the phone sleeps, so in the background a forward jump looks the same as elapsed time.
 */
export class ClockJumpDetector {
  isForeground = true;
  private clockOffsetMs = getClockOffsetMs();
  /** How far the clock was set back, and has not been set forward again. */
  private rollbackMs = 0;

  /** The jump since the previous call: positive is forward, 0 is none. */
  measureJumpMs(): number {
    const changeMs = Math.round(getClockOffsetMs() - this.clockOffsetMs);
    if (Math.abs(changeMs) < MIN_JUMP_MS) return 0;
    this.clockOffsetMs += changeMs;
    const jumpMs =
      this.isForeground || changeMs < 0
        ? changeMs
        : this.getUndoneRollbackMs(changeMs);
    this.rollbackMs = Math.max(0, this.rollbackMs - jumpMs);
    return jumpMs;
  }

  /** For a rollback from before the app started, which only a stored future time reveals. */
  recordRollback(rollbackMs: number): void {
    this.rollbackMs = Math.max(this.rollbackMs, rollbackMs);
  }

  /** A gap that covers the whole rollback is taken for its correction, which is the safe error. */
  private getUndoneRollbackMs(gapMs: number): number {
    return gapMs + MIN_JUMP_MS >= this.rollbackMs ? this.rollbackMs : 0;
  }
}
