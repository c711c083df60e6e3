import moment from "moment";
import { Column, Row } from "../../../components/layout";
import { MODE_LABELS } from "../../../core/measure/format";
import type { SessionSummary } from "../../../core/storage/summaries";
import { formatTaggedDate } from "../domain/change-text";
import {
  type Pair,
  type SessionIds,
  type Stage,
  STAGE_LABELS,
  STAGES,
} from "../domain/session-pair";
import { SelectField } from "./select-field";

function describeSummary(summary: SessionSummary) {
  return {
    title: formatTaggedDate(summary),
    subtitle: [moment(summary.date).format("HH:mm"), summary.title, MODE_LABELS[summary.mode]].join(
      " · ",
    ),
  };
}

interface SessionPairPickerProps {
  readonly timeline: readonly SessionSummary[];
  readonly value: Pair<SessionSummary>;
  onChange(sessionIds: SessionIds): void;
}

export function SessionPairPicker({ timeline, value, onChange }: SessionPairPickerProps) {
  /** Choosing the session of the other stage swaps the two. */
  function selectSession(stage: Stage, summary: SessionSummary) {
    const { before, after }: Pair<SessionSummary> = { ...value, [stage]: summary };
    onChange(
      before === after
        ? { beforeId: value.after.id, afterId: value.before.id }
        : { beforeId: before.id, afterId: after.id },
    );
  }

  return (
    <Row gap="sm" align="stretch">
      {STAGES.map((stage) => (
        <Column key={stage} fill>
          <SelectField
            label={STAGE_LABELS[stage]}
            options={timeline}
            value={value[stage]}
            describeOption={describeSummary}
            onChange={(summary) => selectSession(stage, summary)}
          />
        </Column>
      ))}
    </Row>
  );
}
