import { StyleSheet } from "react-native";
import { Card } from "../../../components/card";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { formatHeight } from "../../../core/measure/format";
import type { Subject } from "../../../core/model/subject";
import { formatDate } from "../../../core/text/dates";
import { SPACING } from "../../../theme/tokens";
import { useSetting } from "../../settings/store/settings-store";

function Fact({ label, value = "Not given" }: { readonly label: string; readonly value?: string }) {
  return (
    <Card style={styles.fact}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Card>
  );
}

export function SubjectFacts({ subject }: { readonly subject: Subject }) {
  const { heightCm, birthYear, consentDate, notes } = subject;
  const units = useSetting("units");
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" wrap>
        <Fact label="Height" value={heightCm ? formatHeight(heightCm, units) : undefined} />
        <Fact label="Born" value={birthYear?.toString()} />
        <Fact label="Consent" value={consentDate && formatDate(consentDate)} />
      </Row>
      {notes ? (
        <Card style={styles.fact}>
          <Text variant="caption" tone="muted">
            Notes
          </Text>
          <Text>{notes}</Text>
        </Card>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, gap: 0, padding: SPACING.md },
});
