import { type DemoContext, getPastTime } from "./demo-context";
import type { TableRow } from "./insert-sql";

const ENTRIES = [
  {
    module: "tent",
    ageHours: 2.4,
    kind: "note",
    note: "Roots are white and dense. First true leaves on the back row.",
    volumeMl: null,
  },
  { module: "tent", ageHours: 27.3, kind: "topUp", note: "", volumeMl: 4000 },
  {
    module: "tent",
    ageHours: 98.5,
    kind: "note",
    note: "Raised the light by 10 cm after tip burn on two heads.",
    volumeMl: null,
  },
  {
    module: "tent",
    ageHours: 122.4,
    kind: "topUp",
    note: "Rainwater",
    volumeMl: 6500,
  },
  {
    module: "tent",
    ageHours: 240.6,
    kind: "reservoirChange",
    note: "Rinsed the tank and the air stone.",
    volumeMl: 60_000,
  },
  {
    module: "tent",
    ageHours: 719,
    kind: "reservoirChange",
    note: "Transplanted 18 butterhead seedlings.",
    volumeMl: 60_000,
  },
  {
    module: "tomatoes",
    ageHours: 99,
    kind: "phAdjusted",
    note: "pH Down by syringe",
    volumeMl: 5,
  },
  {
    module: "tomatoes",
    ageHours: 219,
    kind: "nutrientAdjusted",
    note: "Switched to the bloom mix.",
    volumeMl: 120,
  },
] as const;

export function createJournalEntryRows(context: DemoContext): TableRow[] {
  return ENTRIES.map(({ module, ageHours, kind, note, volumeMl }, index) => ({
    id: `demo-entry-${index}`,
    module_id: context[module].hardwareId,
    kind,
    occurred_at: getPastTime(context, ageHours),
    note,
    volume_ml: volumeMl,
  }));
}
