import { AppState } from "react-native";
import type { RemoveListener } from "@/domain/common/emitter";
import type { AppStateSource } from "@/domain/ports/device";

export const nativeAppState: AppStateSource = {
  subscribe(listener: (isForeground: boolean) => void): RemoveListener {
    let wasForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = state !== "background";
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
