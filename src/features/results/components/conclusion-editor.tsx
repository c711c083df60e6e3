import { useState } from "react";
import { Card } from "../../../components/card";
import { TextField } from "../../../components/text-field";
import type { DebouncedAction } from "../../../components/use-debounced-action";
import type { Session } from "../../../core/model/session";
import { updateSession } from "../../sessions/store/session-store";

interface ConclusionEditorProps {
  readonly session: Session;
  /** Stores the typed text. The screen flushes it before it saves or exports. */
  readonly write: DebouncedAction;
}

export function ConclusionEditor({ session, write }: ConclusionEditorProps) {
  const [unsavedText, setUnsavedText] = useState<string>();

  function handleChangeText(text: string) {
    setUnsavedText(text);
    write.schedule(() => {
      updateSession(session.id, (draft) => (draft.conclusion = text));
      setUnsavedText(undefined);
    });
  }

  return (
    <Card>
      <TextField
        multiline
        label="Conclusion"
        placeholder="Your own notes and advice. They are printed in the PDF."
        value={unsavedText ?? session.conclusion}
        onChangeText={handleChangeText}
        onBlur={write.flush}
      />
    </Card>
  );
}
