import { useEffect, useId } from "react";
import { useAppServices } from "@/composition/services-context";

/** Keeps the display on while `isActive`. A dose, a calibration and an update do so by themselves. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useAppServices().dependencies;
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [isActive, keepAwake, tag]);
}
