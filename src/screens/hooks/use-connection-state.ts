import { useModuleServices } from "@/composition/services-context";
import type { ConnectionState } from "@/domain/link/connection-status";
import { useFocusedStore } from "./use-focused-store";

export function useConnectionState(): ConnectionState {
  return useFocusedStore(useModuleServices().link.store, ({ state }) => state);
}
