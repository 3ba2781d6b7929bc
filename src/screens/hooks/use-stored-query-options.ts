import { useIsFocused } from "@react-navigation/native";
import type { QuerySource } from "@/composition/create-query-client";
import { useModuleServices } from "@/composition/services-context";

type StoredQueryOptions = {
  queryKey: unknown[];
  meta: QuerySource;
  subscribed: boolean;
};

/**
 * Spread into `useQuery` or `useInfiniteQuery` for a query of the enclosing module's rows.
 * It runs again after a write to one of `tables`, and pauses while the screen is not focused.
 */
export function useStoredQueryOptions(
  key: unknown[],
  tables: QuerySource["tables"],
): StoredQueryOptions {
  const { hardwareId } = useModuleServices();
  return {
    queryKey: [hardwareId, ...key],
    meta: { moduleId: hardwareId, tables },
    subscribed: useIsFocused(),
  };
}
