import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { Drawing } from "../../../core/drawing/drawing";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { createExportContext } from "../domain/export-context";
import { layOutPages } from "../domain/page-layout";
import { PAGE_SIZES } from "../domain/paper";
import { buildReportDocument } from "../session-report/report-document";

/** Lays out the PDF of `session` whenever the screen gains focus. Both fields are absent at first. */
export function useReportPages(session: Session, subject: Subject) {
  const services = useServices();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ pages?: Drawing[]; error?: unknown }>({});

  // Building may run face detection, which changes `session` and must not restart the build.
  const buildPages = useEffectEvent(async () => {
    const context = await createExportContext(services);
    const document = await buildReportDocument(context, session, subject);
    return layOutPages(document, context.branding, PAGE_SIZES[context.units]);
  });

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    buildPages().then(
      (pages) => isCurrent && setOutcome({ pages }),
      (error: unknown) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, attemptCount, session.conclusion]);

  function retry() {
    setOutcome({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retry };
}
