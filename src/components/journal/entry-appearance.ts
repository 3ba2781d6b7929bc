import type { IconGlyph, Tone } from "@/design-system";
import type { EntryKind } from "@/domain/journal/journal-entry";

export const ENTRY_APPEARANCES: Record<
  EntryKind,
  { icon: IconGlyph; tone: Tone }
> = {
  note: { icon: "edit-note", tone: "neutral" },
  topUp: { icon: "water-drop", tone: "temperature" },
  reservoirChange: { icon: "autorenew", tone: "temperature" },
  nutrientAdjusted: { icon: "colorize", tone: "ec" },
  phAdjusted: { icon: "colorize", tone: "ph" },
};
