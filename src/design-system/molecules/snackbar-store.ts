import { AccessibilityInfo } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { playHaptic } from "../haptics";

export type SnackbarMessage = {
  message: string;
  tone?: "neutral" | "positive" | "warning" | "error";
};

type SnackbarState = {
  current: SnackbarMessage | null;
  /** The outlets of open modals. The last one is on top, so only it shows `current`. */
  outletIds: string[];
  showSnackbar: (snackbar: SnackbarMessage) => void;
  dismissSnackbar: () => void;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
};

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  return createStore<SnackbarState>((set, get) => ({
    current: null,
    outletIds: [],
    showSnackbar: ({ message, tone }) => {
      set({ current: { message, tone } });
      AccessibilityInfo.announceForAccessibility(message);
      if (tone === "error") {
        playHaptic("error");
      }
    },
    dismissSnackbar: () => set({ current: null }),
    registerOutlet: (outletId) => {
      set({ outletIds: [...get().outletIds, outletId] });
      return () =>
        set({ outletIds: get().outletIds.filter((id) => id !== outletId) });
    },
  }));
}
