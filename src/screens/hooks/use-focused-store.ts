import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

/**
 * Selects from `store`, comparing shallowly. It unsubscribes while the screen is not focused,
 * so that a live value renders nothing on a hidden screen.
 */
export function useFocusedStore<State, Selection>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  select: (state: State) => Selection,
): Selection {
  const navigation = useNavigation();
  const selectStable = useShallow(select);
  // Events instead of `useIsFocused`, which would render every caller on each change of screen.
  const subscribe = useCallback(
    (onChange: () => void) => {
      let unsubscribe = navigation.isFocused()
        ? store.subscribe(onChange)
        : null;
      const removeFocusListener = navigation.addListener("focus", () => {
        unsubscribe = store.subscribe(onChange);
        onChange();
      });
      const removeBlurListener = navigation.addListener("blur", () =>
        unsubscribe?.(),
      );
      return () => {
        unsubscribe?.();
        removeFocusListener();
        removeBlurListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectStable(store.getState()));
}
