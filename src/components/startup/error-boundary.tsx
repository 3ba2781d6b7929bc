import { hide } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { Translation } from "react-i18next";
import { FatalErrorView } from "./fatal-error-view";

type BoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<
  { children: ReactNode },
  BoundaryState
> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // An error during startup would otherwise stay behind the splash screen.
    hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <FatalErrorView
            icon="error-outline"
            title={t("startup.crash.title")}
            body={t("startup.crash.body")}
            onRetry={() => this.setState({ hasError: false })}
          />
        )}
      </Translation>
    );
  }
}
