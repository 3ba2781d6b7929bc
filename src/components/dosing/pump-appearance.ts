import type { IconGlyph, Tone } from "@/design-system";
import type { Pump } from "@/domain/dosing/dose-event";

export const PUMP_ICONS: Record<Pump, IconGlyph> = {
  phUp: "arrow-upward",
  phDown: "arrow-downward",
  nutrient: "eco",
};

export const PUMP_TONES: Record<Pump, Tone> = {
  phUp: "ph",
  phDown: "ph",
  nutrient: "ec",
};
