import type { FakeModule } from "@test/fakes/module/fake-module";
import type { ReservoirValues } from "@test/fakes/module/fake-reservoir";
import { createSeededRandom, sampleNoise } from "@test/fakes/seeded-random";
import range from "lodash/range";
import {
  type DemoContext,
  getPastTime,
  HERB_SHELF_LAST_SEEN_HOURS,
  HISTORY_HOURS,
} from "./demo-context";
import type { TableRow } from "./insert-sql";
import { createTentHistory } from "./tent-timeline";

const TOMATO_VISIT_AGES_HOURS = [
  3, 14, 26, 49, 62, 75, 99, 121, 146, 170, 219, 265, 314, 386, 457, 530, 601,
];
const HERB_VISIT_AGES_HOURS = [0, 47, 121, 190].map(
  (hours) => HERB_SHELF_LAST_SEEN_HOURS + hours,
);

/** The ages in hours of one reading a minute, over a visit of 3 to 7 minutes. */
function listVisitAges(endAgeHours: number): number[] {
  return range(3 + (endAgeHours % 5)).map(
    (minutes) => endAgeHours + minutes / 60,
  );
}

/** A reservoir that is corrected by hand every few days. */
function createVisitHistory(
  module: FakeModule,
  lastSeenHours: number,
): (ageHours: number) => ReservoirValues {
  const { ph, ecMsCm, tempC } = module.reservoir.getValues();
  return (ageHours) => {
    const cycleFraction = ((ageHours - lastSeenHours) % 110) / 110;
    return {
      ph: ph - 0.8 * cycleFraction,
      ecMsCm: ecMsCm + 0.4 * cycleFraction,
      tempC: tempC - Math.sin((2 * Math.PI * ageHours) / 24),
    };
  };
}

export function createReadingRows(context: DemoContext): TableRow[] {
  const { tent, tomatoes, herbShelf } = context;
  const random = createSeededRandom(1);
  const addNoise = (value: number, stepsPerUnit: number): number =>
    Math.round(value * stepsPerUnit + sampleNoise(random, 0.7)) / stepsPerUnit;

  function createRows(
    module: FakeModule,
    agesHours: number[],
    getValues: (ageHours: number) => ReservoirValues,
  ): TableRow[] {
    return agesHours.map((ageHours) => {
      const { ph, ecMsCm, tempC } = getValues(ageHours);
      return {
        module_id: module.hardwareId,
        taken_at: getPastTime(context, ageHours),
        ph: addNoise(ph, 100),
        ec_ms_cm: addNoise(ecMsCm, 100),
        temp_c: addNoise(tempC, 10),
        ph_stable: 1,
        ec_stable: 1,
        temp_stable: 1,
      };
    });
  }

  const tentAgesHours = range(HISTORY_HOURS * 60, 0).map(
    (minutes) => minutes / 60,
  );
  return [
    createRows(tent, tentAgesHours, createTentHistory(tent)),
    createRows(
      tomatoes,
      TOMATO_VISIT_AGES_HOURS.flatMap(listVisitAges),
      createVisitHistory(tomatoes, 0),
    ),
    createRows(
      herbShelf,
      HERB_VISIT_AGES_HOURS.flatMap(listVisitAges),
      createVisitHistory(herbShelf, HERB_SHELF_LAST_SEEN_HOURS),
    ),
  ].flat();
}
