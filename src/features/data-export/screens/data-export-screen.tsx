import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import KeyRound from "lucide-react-native/icons/key-round";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { EmptyState } from "../../../components/empty-state";
import { RecordFallback } from "../../../components/fallback-screens";
import { Row } from "../../../components/layout";
import { ChoiceRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { SubjectSummary } from "../../../core/storage/summaries";
import { formatCount } from "../../../core/text/numbers";
import { ExportStatus } from "../../reports/components/export-status";
import { useSubjectList } from "../../subjects/hooks/use-subject";
import { CSV_TABLES, type CsvTable } from "../domain/csv-tables";
import type { ExportScope } from "../domain/export-scope";
import { useCsvExport } from "../hooks/use-csv-export";

interface ScopeOption {
  readonly value: "session" | "subject" | "everyone";
  readonly label: string;
  readonly scope: ExportScope;
  readonly sessionCount: number;
  readonly people: string;
}

/** The scopes that contain `scope`, from the narrowest to the widest. */
function listScopeOptions(subjects: readonly SubjectSummary[], scope: ExportScope): ScopeOption[] {
  const options: ScopeOption[] = [];
  const subject = subjects.find(({ id }) => id === scope.subjectId);
  if (subject) {
    const { id: subjectId, name: people, sessionCount } = subject;
    if (scope.sessionId) {
      options.push({ value: "session", label: "This visit", scope, sessionCount: 1, people });
    }
    options.push({
      value: "subject",
      label: "This person",
      scope: { subjectId },
      sessionCount,
      people,
    });
  }
  const assessedSubjects = subjects.filter(({ sessionCount }) => sessionCount > 0);
  options.push({
    value: "everyone",
    label: "Everyone",
    scope: {},
    sessionCount: subjects.reduce((count, { sessionCount }) => count + sessionCount, 0),
    people: formatCount(assessedSubjects.length, "person", "people"),
  });
  return options;
}

function ExportForm({
  options,
  initialOption,
}: {
  readonly options: readonly ScopeOption[];
  readonly initialOption: ScopeOption;
}) {
  const { exporter, exportTables, saveCodeKey } = useCsvExport();
  const [scopeName, setScopeName] = useState(initialOption.value);
  const [tables, setTables] = useState(CSV_TABLES);
  const [usesCodes, setUsesCodes] = useState(false);
  const { scope, sessionCount, people } =
    options.find(({ value }) => value === scopeName) ?? initialOption;

  function toggleTable(table: CsvTable) {
    setTables(
      tables.includes(table) ? tables.filter((other) => other !== table) : [...tables, table],
    );
  }

  const isDisabled = tables.length === 0 || exporter.isRunning;
  const actionBar = (
    <>
      <ExportStatus exporter={exporter} />
      {saveCodeKey && !exporter.isRunning && (
        <Notice message="The key says what each code of this export stands for. Keep it to yourself.">
          <Button
            compact
            variant="secondary"
            icon={KeyRound}
            label="Save the key"
            onPress={saveCodeKey}
          />
        </Notice>
      )}
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon={Share}
          label="Share"
          disabled={isDisabled}
          onPress={() => exportTables("share", { scope, tables, usesCodes })}
        />
        <Button
          fill
          icon={Download}
          label="Export CSV"
          disabled={isDisabled}
          onPress={() => exportTables("save", { scope, tables, usesCodes })}
        />
      </Row>
    </>
  );

  return (
    <Screen title="Export data" actionBar={actionBar}>
      <Section title="Assessments">
        {options.length > 1 && (
          <ChipGroup
            label="Scope"
            layout="segmented"
            options={options}
            value={scopeName}
            onChange={setScopeName}
          />
        )}
        <Text tone="muted">
          {formatCount(sessionCount, "assessment")} of {people}.
          {options.length === 1 && " To export one person or visit, start from its page."}
        </Text>
      </Section>
      <Section title="Tables">
        <ListCard>
          {CSV_TABLES.map((table) => (
            <ChoiceRow
              key={table.title}
              role="checkbox"
              title={table.title}
              subtitle={table.summary}
              checked={tables.includes(table)}
              onPress={() => toggleTable(table)}
            />
          ))}
        </ListCard>
        <Text variant="caption" tone="muted">
          Each table that has data becomes one file.
        </Text>
      </Section>
      <ListCard>
        <ChoiceRow
          role="switch"
          title="Replace names with codes"
          subtitle="Also codes every text you typed, and gives days since the first visit in place of dates"
          checked={usesCodes}
          onPress={() => setUsesCodes(!usesCodes)}
        />
      </ListCard>
    </Screen>
  );
}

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
