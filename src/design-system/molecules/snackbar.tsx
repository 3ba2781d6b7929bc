import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { useStore } from "zustand";
import { SnackbarCard } from "./snackbar-card";
import {
  createSnackbarStore,
  type SnackbarMessage,
  type SnackbarStore,
} from "./snackbar-store";

const SnackbarContext = createContext<SnackbarStore | null>(null);

/** Must be inside the safe-area and colour-scheme providers, in a full-screen view. */
export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [store] = useState(createSnackbarStore);
  return (
    <SnackbarContext value={store}>
      {children}
      <CurrentSnackbar store={store} />
    </SnackbarContext>
  );
}

/** Returns a stable `showSnackbar`. A new message replaces the visible one. */
export function useSnackbar(): (snackbar: SnackbarMessage) => void {
  const store = useContext(SnackbarContext);
  if (!store) {
    throw new Error("useSnackbar requires a SnackbarProvider ancestor");
  }
  return store.getState().showSnackbar;
}

/** Moves the snackbar into a modal, which would otherwise cover it. */
export function SnackbarOutlet(): ReactNode {
  const store = useContext(SnackbarContext);
  const outletId = useId();
  useEffect(
    () => store?.getState().registerOutlet(outletId),
    [store, outletId],
  );
  return store && <CurrentSnackbar store={store} outletId={outletId} />;
}

type CurrentSnackbarProps = {
  store: SnackbarStore;
  /** Undefined at the root, which shows the snackbar while no outlet is mounted. */
  outletId?: string;
};

function CurrentSnackbar({ store, outletId }: CurrentSnackbarProps): ReactNode {
  const snackbar = useStore(store, (state) =>
    state.outletIds.at(-1) === outletId ? state.current : null,
  );
  return (
    snackbar && (
      <SnackbarCard
        snackbar={snackbar}
        onDismiss={store.getState().dismissSnackbar}
      />
    )
  );
}
