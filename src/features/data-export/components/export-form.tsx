import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { ChoiceRow, ListRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { formatCount } from "../../../core/text/numbers";
import { FileExportBar } from "../../reports/components/file-export-bar";
import { CSV_TABLES, type CsvTable } from "../domain/csv-tables";
import type { ScopeOption } from "../domain/scope-options";
import { useCsvExport } from "../hooks/use-csv-export";

interface ExportFormProps {
  readonly options: readonly ScopeOption[];
  readonly initialOption: ScopeOption;
}

export function ExportForm({ options, initialOption }: ExportFormProps) {
  const { exporter, exportTables, saveCodeKey } = useCsvExport();
  const [scopeName, setScopeName] = useState(initialOption.value);
  const [tables, setTables] = useState(CSV_TABLES);
  const [usesCodes, setUsesCodes] = useState(false);
  const { scope, sessionCount, subjectsLabel } =
    options.find(({ value }) => value === scopeName) ?? initialOption;

  function toggleTable(table: CsvTable) {
    setTables(
      tables.includes(table) ? tables.filter((other) => other !== table) : [...tables, table],
    );
  }

  const actionBar = (
    <FileExportBar
      exporter={exporter}
      saveLabel="Export CSV"
      disabled={tables.length === 0}
      onExport={(destination) => exportTables(destination, { scope, tables, usesCodes })}
    />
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
          {formatCount(sessionCount, "assessment")} of {subjectsLabel}.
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
        {saveCodeKey && !exporter.isRunning && (
          <ListRow
            icon={KeyRound}
            title="Save the key"
            subtitle="What each code of the last export stands for. Keep it to yourself."
            onPress={saveCodeKey}
          />
        )}
      </ListCard>
    </Screen>
  );
}
