import FileX from "lucide-react-native/icons/file-x";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";
import { Spinner } from "./spinner";

export function LoadingScreen() {
  return (
    <Screen scrollable={false}>
      <Spinner />
    </Screen>
  );
}

interface RecordFallbackProps {
  readonly isLoading: boolean;
  /** What the screen is about, in the user's words, such as "person". */
  readonly recordName: string;
}

/** Stands in for a screen whose record is still loading, deleted or unreadable. */
export function RecordFallback({ isLoading, recordName }: RecordFallbackProps) {
  if (isLoading) return <LoadingScreen />;
  return (
    <Screen title="Not found">
      <EmptyState
        icon={FileX}
        title={`This ${recordName} cannot be opened`}
        message="The record has been deleted or cannot be read. Go back and choose another."
      />
    </Screen>
  );
}
