import { MS_PER_HOUR, MS_PER_MINUTE } from "@/domain/common/time";
import type { SensorValues } from "./reading";

export type BufferedReading = SensorValues & { takenAt: number };

/** The last hour of readings, oldest first. */
export class ReadingBuffer {
  private readings: BufferedReading[] = [];

  addReading({ takenAt, ph, ecMsCm, tempC }: BufferedReading): void {
    const oldestAt = this.readings[0]?.takenAt ?? takenAt;
    const newestAt = this.readings.at(-1)?.takenAt ?? takenAt;
    // Trimming once a minute keeps the cost of a reading independent of the buffer's length.
    const isTrimDue = takenAt - oldestAt > MS_PER_HOUR + MS_PER_MINUTE;
    const hasClockMovedBack = takenAt < newestAt;
    if (isTrimDue || hasClockMovedBack) {
      this.readings = this.listReadings(takenAt);
    }
    this.readings.push({ takenAt, ph, ecMsCm, tempC });
  }

  /** The readings of the hour that ends at `nowMs`. */
  listReadings(nowMs: number): BufferedReading[] {
    return this.readings.filter(
      ({ takenAt }) => takenAt >= nowMs - MS_PER_HOUR && takenAt <= nowMs,
    );
  }
}
