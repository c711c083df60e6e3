import { useNavigation } from "@react-navigation/native";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { getStepTitle, TESTS } from "../../../core/measure/tests/catalog";
import type { Protocol } from "../../../core/model/protocol";
import type { Survey } from "../../../core/model/survey";
import { formatCount } from "../../../core/text/numbers";
import { hasOrphanedRule } from "../../protocols/domain/rule-measures";
import { TEST_ICONS } from "../../sessions/components/test-icons";
import {
  BUILT_IN_OPTIONS,
  type TestOption,
  toProtocolOption,
  toSurveyOption,
} from "../../sessions/domain/test-options";
import { ProBadge } from "../../subscription/components/pro-badge";
import { useProGate } from "../../subscription/hooks/use-pro-gate";
import { SURVEY_VIEW_LABELS } from "../../surveys/domain/survey-points";
import { ToolLauncher } from "../components/tool-launcher";
import { ToolSection } from "../components/tool-section";
import { useToolLibrary } from "../hooks/use-tool-library";

const GONIOMETER_OPTION = BUILT_IN_OPTIONS.find(
  ({ selection }) => selection.testType === "goniometer",
);

const describeProtocol = (protocol: Protocol) =>
  hasOrphanedRule(protocol)
    ? "A rule has lost its measure. Tap to fix it."
    : protocol.steps.map(getStepTitle).join(" · ");

const describeSurvey = ({ view, angles }: Survey) =>
  `${SURVEY_VIEW_LABELS[view]} · ${formatCount(angles.length, "angle")}`;

export function ToolsScreen() {
  const navigation = useNavigation();
  const { runWhenUnlocked } = useProGate();
  const { status, data: library } = useToolLibrary();
  const [launchOption, setLaunchOption] = useState<TestOption>();

  function launchTool(option: TestOption | undefined) {
    if (option) runWhenUnlocked(option.selection.testType, () => setLaunchOption(option));
  }

  return (
    <Screen isTab title="Tools" subtitle="Your own angles, examinations and data">
      <ListCard>
        <ListRow
          icon={TEST_ICONS.goniometer}
          title={TESTS.goniometer.name}
          subtitle={TESTS.goniometer.summary}
          trailing={<ProBadge tool="goniometer" />}
          onPress={() => launchTool(GONIOMETER_OPTION)}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Export data"
          subtitle="CSV tables for Excel, R or pandas"
          onPress={() => navigation.navigate("DataExport", {})}
        />
      </ListCard>
      {status === "failed" && (
        <Notice
          kind="error"
          message="Your protocols and surveys could not be loaded. Close Aplomb and open it again."
        />
      )}
      {library && (
        <>
          <ToolSection
            tool="protocol"
            records={library.protocols}
            describeRecord={describeProtocol}
            onRun={(protocol) => launchTool(toProtocolOption(protocol))}
            onEdit={(protocolId) => navigation.navigate("ProtocolEdit", { protocolId })}
          />
          <ToolSection
            tool="survey"
            records={library.surveys}
            describeRecord={describeSurvey}
            onRun={(survey) => launchTool(toSurveyOption(survey))}
            onEdit={(surveyId) => navigation.navigate("SurveyEdit", { surveyId })}
          />
        </>
      )}
      {launchOption && (
        <ToolLauncher option={launchOption} onClose={() => setLaunchOption(undefined)} />
      )}
    </Screen>
  );
}
