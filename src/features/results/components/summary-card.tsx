import { useState } from "react";
import { Divider } from "react-native-paper";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Pill } from "../../../components/pill";
import { Text } from "../../../components/text";
import type { ReportFinding, ReportSummary } from "../domain/report-summary";
import { StatusPill } from "./status-pill";

const COLLAPSED_FINDING_COUNT = 3;

function FindingRow({ finding }: { readonly finding: ReportFinding }) {
  return (
    <Column role="listitem" gap="md">
      <Divider />
      <Column gap="xs">
        <Row gap="sm">
          <Text variant="strong" style={LAYOUT.fill}>
            {finding.title}
          </Text>
          <StatusPill status={finding.status} />
        </Row>
        <Text variant="label" tone="muted">
          {finding.evidenceText}
        </Text>
        <Text>{finding.text}</Text>
      </Column>
    </Column>
  );
}

export function SummaryCard({ summary }: { readonly summary: ReportSummary }) {
  const { headline, counts, findings, estimateNote } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);
  return (
    <Card role="region" aria-label="Summary">
      <Text role="heading" aria-level={2} variant="heading">
        {headline}
      </Text>
      {counts.length > 0 && (
        <Row gap="sm" wrap>
          {counts.map(({ label, tone }) => (
            <Pill key={label} label={label} tone={tone} />
          ))}
        </Row>
      )}
      <Notice message={estimateNote} />
      {findings.length > 0 && (
        <Column role="list" gap="md">
          {visibleFindings.map((finding) => (
            <FindingRow key={finding.title} finding={finding} />
          ))}
        </Column>
      )}
      {findings.length > COLLAPSED_FINDING_COUNT && (
        <Button
          compact
          variant="secondary"
          label={isExpanded ? "Show fewer" : `Show all ${findings.length} findings`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
