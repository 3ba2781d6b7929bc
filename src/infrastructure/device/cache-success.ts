/** Shares one call of `load` among all callers, and calls it again only after it has rejected. */
export function cacheSuccess<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
