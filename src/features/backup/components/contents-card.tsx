import { useMemo } from "react";
import { Card } from "../../../components/card";
import { LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { countContents } from "../domain/backup-contents";
import type { SubjectRecords } from "../domain/backup-format";

export function ContentsCard({ caseload }: { readonly caseload: readonly SubjectRecords[] }) {
  const counts = useMemo(() => countContents(caseload), [caseload]);
  const rows = {
    People: counts.subjectCount,
    Assessments: counts.sessionCount,
    "Photos, with faces masked": counts.photoCount,
    "Video analyses": counts.videoCount,
  };
  return (
    <Card role="list">
      {Object.entries(rows).map(([label, count]) => (
        <Row key={label} role="listitem" gap="md">
          <Text style={LAYOUT.fill}>{label}</Text>
          <Text variant="heading">{count}</Text>
        </Row>
      ))}
    </Card>
  );
}
