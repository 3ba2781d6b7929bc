import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppServices } from "@/composition/services-context";
import type { Settings } from "@/domain/settings/settings";

export function useSettings<Selection>(
  select: (settings: Settings) => Selection,
): Selection {
  return useStore(useAppServices().settings.store, useShallow(select));
}
