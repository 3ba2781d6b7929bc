import { screen } from "@testing-library/react-native";

type TestInstance = typeof screen.UNSAFE_root;

function listInstances(instance: TestInstance): TestInstance[] {
  return instance.findAll(() => true);
}

/**
 * Returns the names of the components that `action` made render by their own state. Such a
 * component keeps its props object and hands a new one to its child.
 */
export async function recordRenders(
  action: () => Promise<void>,
): Promise<string[]> {
  const previousProps = new Map(
    listInstances(screen.UNSAFE_root).map((instance) => [
      instance,
      instance.props,
    ]),
  );
  await action();
  const hasNewProps = (instance: TestInstance | string): boolean =>
    typeof instance !== "string" &&
    previousProps.get(instance) !== instance.props;
  const listRenderRoots = (instance: TestInstance | string): string[] => {
    if (typeof instance === "string") return [];
    return instance.children.some(hasNewProps)
      ? [(instance.type as { name?: string }).name ?? String(instance.type)]
      : instance.children.flatMap(listRenderRoots);
  };
  return listRenderRoots(screen.UNSAFE_root);
}
