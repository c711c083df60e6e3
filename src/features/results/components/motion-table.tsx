import { Fragment } from "react";
import { Divider } from "react-native-paper";
import { Card } from "../../../components/card";
import { Column, Row } from "../../../components/layout";
import { FlagPill } from "../../../components/pill";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { NeutralZeroRow } from "../../../core/measure/neutral-zero";
import { listMotionCells, NEUTRAL_ZERO_EXPLANATION } from "../domain/motion-cells";

function MotionRow({ row }: { readonly row: NeutralZeroRow }) {
  return (
    <Column role="group" aria-label={`${row.motion.name}, range of motion`} gap="sm">
      <Column>
        <Text variant="strong">{row.motion.name}</Text>
        <Text variant="caption" tone="muted">
          {row.legend}. Reference: {row.reference}
        </Text>
      </Column>
      <Row gap="sm" align="flex-start">
        {listMotionCells(row).map(({ label, text, status }) => (
          <Column key={label} fill gap="xs" align="flex-start">
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text variant={status ? "title" : "body"}>{text}</Text>
            {status && <FlagPill {...status} />}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

export function MotionTable({ rows }: { readonly rows: readonly NeutralZeroRow[] }) {
  return (
    <Section title="Range of motion">
      <Card>
        {rows.map((row) => (
          <Fragment key={row.motion.key}>
            <MotionRow row={row} />
            <Divider />
          </Fragment>
        ))}
        <Text variant="caption" tone="muted">
          {NEUTRAL_ZERO_EXPLANATION}
        </Text>
      </Card>
    </Section>
  );
}
