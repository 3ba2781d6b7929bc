import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

const subscribeToNothing = (): (() => void) => () => {};

/**
 * Selects from `store`, comparing shallowly. It unsubscribes while the screen is not focused,
 * so that a live value renders nothing on a hidden screen.
 */
export function useFocusedStore<State, Selection>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  select: (state: State) => Selection,
): Selection {
  const isFocused = useIsFocused();
  const selectStable = useShallow(select);
  return useSyncExternalStore(
    isFocused ? store.subscribe : subscribeToNothing,
    () => selectStable(store.getState()),
  );
}
