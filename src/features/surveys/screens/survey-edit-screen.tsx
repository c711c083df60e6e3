import { SessionLoader } from "../../sessions/components/session-loader";
import { BuilderLoader } from "../../tools/components/builder-loader";
import { selectBuilderInput } from "../../tools/domain/builder-input";
import type { ToolLibrary } from "../../tools/hooks/use-tool-library";
import { SurveyBuilder } from "../components/survey-builder";
import { createSurveyFromSession } from "../domain/survey-from-session";

interface SurveyEditScreenProps {
  readonly surveyId?: string;
  /** The survey that a new one starts as a copy of. */
  readonly copyOfId?: string;
  /** The goniometer session whose angles a new survey starts with. */
  readonly sessionId?: string;
}

export function SurveyEditScreen({ surveyId, copyOfId, sessionId }: SurveyEditScreenProps) {
  function renderBuilder({ surveys }: ToolLibrary) {
    const input = selectBuilderInput(surveys, surveyId, copyOfId);
    if (!input) return undefined;
    if (!sessionId) return <SurveyBuilder surveyId={surveyId} {...input} />;
    return (
      <SessionLoader sessionId={sessionId}>
        {(session) => <SurveyBuilder {...input} origin={createSurveyFromSession(session)} />}
      </SessionLoader>
    );
  }
  return <BuilderLoader tool="survey">{renderBuilder}</BuilderLoader>;
}
