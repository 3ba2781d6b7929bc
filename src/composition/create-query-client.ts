import { QueryClient } from "@tanstack/react-query";
import type { TableName } from "@/storage/repository-context";
import type { AppCore } from "./core";

/** The rows that a query reads. A write to any of them runs the query again. */
export type QuerySource = { moduleId: string; tables: TableName[] };

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: QuerySource;
  }
}

export function createQueryClient(
  onTableChange: AppCore["onTableChange"],
): QueryClient {
  const queryClient = new QueryClient({
    // Queries read the local database, so the network's state is irrelevant.
    defaultOptions: { queries: { networkMode: "always", retry: false } },
  });
  onTableChange(({ table, moduleId }) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        meta?.moduleId === moduleId && meta.tables.includes(table),
    });
  });
  return queryClient;
}
