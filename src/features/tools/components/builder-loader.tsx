import { type ReactNode, useState } from "react";
import { RecordFallback } from "../../../components/fallback-screens";
import { ProGate } from "../../subscription/components/pro-gate";
import { type ToolLibrary, useToolLibrary } from "../hooks/use-tool-library";

interface BuilderLoaderProps {
  readonly tool: "survey" | "protocol";
  /** Returns undefined when the library lacks the requested record. */
  children(library: ToolLibrary): ReactNode;
}

/**
 * Renders a builder behind the Pro gate, with the library as it was when the screen opened.
 * The builder therefore stays mounted after it deletes its record, and can leave the screen.
 */
export function BuilderLoader({ tool, children }: BuilderLoaderProps) {
  const { status, data } = useToolLibrary();
  const [library, setLibrary] = useState(data);
  if (data && !library) setLibrary(data);
  return (
    <ProGate tool={tool}>
      {(library && children(library)) ?? (
        <RecordFallback isLoading={status === "loading"} recordName={tool} />
      )}
    </ProGate>
  );
}
