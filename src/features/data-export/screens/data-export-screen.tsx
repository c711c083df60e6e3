import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { EmptyState } from "../../../components/empty-state";
import { RecordFallback } from "../../../components/fallback-screens";
import { Screen } from "../../../components/screen";
import { useSubjectList } from "../../subjects/hooks/use-subject";
import { ExportForm } from "../components/export-form";
import type { ExportScope } from "../domain/export-scope";
import { listScopeOptions } from "../domain/scope-options";

export function DataExportScreen(scope: ExportScope) {
  const { status, data: subjects } = useSubjectList();
  const isSubjectMissing = scope.subjectId && !subjects?.some(({ id }) => id === scope.subjectId);
  if (!subjects || isSubjectMissing) {
    return <RecordFallback isLoading={status === "loading"} recordName="person" />;
  }
  const options = listScopeOptions(subjects, scope);
  if (options[0]?.sessionCount) return <ExportForm options={options} initialOption={options[0]} />;
  return (
    <Screen title="Export data">
      <EmptyState
        icon={FileSpreadsheet}
        title="Nothing to export yet"
        message="Save an assessment, and its measures and landmarks can be exported here."
      />
    </Screen>
  );
}
