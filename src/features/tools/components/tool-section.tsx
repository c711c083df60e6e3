import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { EmptyState } from "../../../components/empty-state";
import { IconButton } from "../../../components/icon-button";
import { LAYOUT, Row } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Section } from "../../../components/section";
import { Touchable } from "../../../components/touchable";
import { SPACING } from "../../../theme/tokens";
import { TEST_ICONS } from "../../sessions/components/test-icons";
import { ProBadge } from "../../subscription/components/pro-badge";

const SECTION_TEXTS = {
  protocol: {
    title: "Protocols",
    emptyTitle: "No protocols yet",
    emptyMessage: "Chain tests into one visit with one report, and add your own conclusions.",
  },
  survey: {
    title: "Surveys",
    emptyTitle: "No surveys yet",
    emptyMessage: "Define your own angles once, then measure and chart them at every visit.",
  },
};

interface ToolSectionProps<T> {
  readonly tool: keyof typeof SECTION_TEXTS;
  readonly records: readonly T[];
  describeRecord(record: T): string;
  onRun(record: T): void;
  /** Opens the builder, on a new record if `recordId` is absent. */
  onEdit(recordId?: string): void;
}

export function ToolSection<T extends { id: string; name: string }>(props: ToolSectionProps<T>) {
  const { tool, records, describeRecord, onRun, onEdit } = props;
  const { title, emptyTitle, emptyMessage } = SECTION_TEXTS[tool];
  const action = (
    <>
      <ProBadge tool={tool} />
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label="New"
        accessibleName={`New ${tool}`}
        onPress={() => onEdit()}
      />
    </>
  );
  return (
    <Section title={title} action={action}>
      <ListCard>
        {records.length === 0 && (
          <EmptyState icon={TEST_ICONS[tool]} title={emptyTitle} message={emptyMessage} />
        )}
        {records.map((record) => (
          <Row key={record.id} style={{ paddingRight: SPACING.lg }}>
            <Touchable
              aria-label={`Edit ${record.name}`}
              onPress={() => onEdit(record.id)}
              style={LAYOUT.fill}
            >
              <ListRow title={record.name} subtitle={describeRecord(record)} />
            </Touchable>
            <IconButton
              filled
              icon={Play}
              label={`Run ${record.name}`}
              onPress={() => onRun(record)}
            />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
