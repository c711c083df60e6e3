import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Column } from "./layout";
import { Screen } from "./screen";

export function FailureScreen({ onRetry }: { onRetry(): void }) {
  return (
    <Screen title="Aplomb">
      <Column fill justify="center">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your saved people and assessments have not been changed."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </Column>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
