import type { FakeModule } from "@test/fakes/module/fake-module";
import type {
  PumpName,
  ReservoirValues,
} from "@test/fakes/module/fake-reservoir";
import { HISTORY_HOURS } from "./demo-context";

// The readings and the doses of "Tent A" both come from this timeline, so they agree.

export type TimelineDose = {
  ageHours: number;
  pump: PumpName;
  requestedSec: number;
  /** 0 for a dose that was never acknowledged. */
  actualSec: number;
};

export const MIXING_HOURS = 4 / 60;

const PH_RISE_PER_HOUR = 0.0105;
const EC_FALL_PER_HOUR = 0.003;
const DAILY_SWING_C = 1.1;

/** Each cycle offsets the drift of its own length, so values stay near the band. */
const PH_DOWN_CYCLE = [
  { gapHours: 47, sec: 7 },
  { gapHours: 53, sec: 9 },
  { gapHours: 60, sec: 11 },
  { gapHours: 54, sec: 6 },
  { gapHours: 40, sec: 5 },
];
const NUTRIENT_CYCLE = [
  { gapHours: 95, sec: 15 },
  { gapHours: 118, sec: 17 },
];

function repeatCycle(
  pump: PumpName,
  startAgeHours: number,
  cycle: { gapHours: number; sec: number }[],
): TimelineDose[] {
  const doses: TimelineDose[] = [];
  let ageHours = startAgeHours;
  while (ageHours < HISTORY_HOURS) {
    for (const { gapHours, sec } of cycle) {
      ageHours += gapHours;
      doses.push({ ageHours, pump, requestedSec: sec, actualSec: sec });
    }
  }
  return doses.filter((dose) => dose.ageHours < HISTORY_HOURS);
}

const IRREGULAR_DOSES: TimelineDose[] = [
  { ageHours: 5.2, pump: "phDown", requestedSec: 4, actualSec: 4 },
  { ageHours: 26.7, pump: "nutrient", requestedSec: 15, actualSec: 15 },
  { ageHours: 52.6, pump: "phDown", requestedSec: 7, actualSec: 0 },
  { ageHours: 164.4, pump: "phUp", requestedSec: 5, actualSec: 1 },
];

/** Oldest first. */
export const TENT_DOSES: TimelineDose[] = [
  ...IRREGULAR_DOSES,
  ...repeatCycle("phDown", 5.3, PH_DOWN_CYCLE),
  ...repeatCycle("nutrient", 26.9, NUTRIENT_CYCLE),
].sort((first, second) => second.ageHours - first.ageHours);

/** Returns a function of age, which works back from the reservoir's present values. */
export function createTentHistory(
  tent: FakeModule,
): (ageHours: number) => ReservoirValues {
  const present = tent.reservoir.getValues();
  const { responsePerSec } = tent.reservoir;
  return (ageHours) => {
    let ph = present.ph - PH_RISE_PER_HOUR * ageHours;
    let ecMsCm = present.ecMsCm + EC_FALL_PER_HOUR * ageHours;
    for (const dose of TENT_DOSES) {
      const mixedFraction = (dose.ageHours - ageHours) / MIXING_HOURS;
      if (mixedFraction >= 1) continue;
      const laterChange =
        responsePerSec[dose.pump] *
        dose.actualSec *
        (1 - Math.max(0, mixedFraction));
      if (dose.pump === "nutrient") ecMsCm -= laterChange;
      else ph -= laterChange;
    }
    const dayAngle = (2 * Math.PI * ageHours) / 24;
    const tempC =
      present.tempC -
      DAILY_SWING_C * Math.sin(dayAngle) +
      0.5 * Math.sin(dayAngle / 9);
    return { ph, ecMsCm, tempC };
  };
}
