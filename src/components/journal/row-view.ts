import type { TFunction } from "i18next";
import type { SensorFormat } from "@/components/readings/sensor-format";
import type { IconGlyph, Tone } from "@/design-system";
import type { Formatters } from "@/i18n/formatters";
import type { journal } from "@/i18n/resources/journal";

export type RowStatus = keyof typeof journal.status;

export type RowView = {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  /** Shown after the time. Null and empty entries are omitted. */
  details: (string | null)[];
  /** Shown on a line of its own. */
  remark?: string;
  status: RowStatus | null;
};

export type RowFormat = {
  t: TFunction;
  formatters: Formatters;
  sensorFormats: Record<"ph" | "ec", SensorFormat>;
};
