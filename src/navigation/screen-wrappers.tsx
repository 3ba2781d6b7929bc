import type { ReactElement } from "react";
import { ErrorBoundary } from "@/components/startup/error-boundary";
import { ModuleScope } from "@/composition/services-context";
import type { ModuleStackParams } from "./routes";

type WrapperProps = { route: { params?: object }; children: ReactElement };

/** A boundary per screen keeps the services, and so Stop, working after a rendering error. */
export function wrapScreen({ children }: WrapperProps): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function wrapModuleScreen({
  route,
  children,
}: WrapperProps): ReactElement {
  const params = route.params as ModuleStackParams[keyof ModuleStackParams];
  return (
    <ErrorBoundary>
      <ModuleScope hardwareId={params.hardwareId}>{children}</ModuleScope>
    </ErrorBoundary>
  );
}
