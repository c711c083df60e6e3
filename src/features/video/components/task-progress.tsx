import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { ProgressBar } from "../../../components/progress-bar";
import { Text } from "../../../components/text";
import { SIZES } from "../../../theme/tokens";

interface TaskProgressProps {
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
  onCancel(): void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  return (
    <Row gap="md" style={{ minHeight: SIZES.button }}>
      <Column fill gap="xs">
        <Text variant="label">{`${label}… ${Math.round(100 * progress)}%`}</Text>
        <ProgressBar label={label} progress={progress} />
      </Column>
      <Button compact variant="secondary" label="Cancel" onPress={onCancel} />
    </Row>
  );
}
