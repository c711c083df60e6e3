import Download from "lucide-react-native/icons/download";
import KeyRound from "lucide-react-native/icons/key-round";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { Row } from "../../../components/layout";
import { ChoiceRow, ListRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { formatCount } from "../../../core/text/numbers";
import { ExportStatus } from "../../reports/components/export-status";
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

  const isDisabled = tables.length === 0 || exporter.isRunning;
  const actionBar = (
    <>
      <ExportStatus exporter={exporter} />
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
