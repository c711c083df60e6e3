import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { View } from "react-native";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Pill } from "../../../components/pill";
import { getStepTitle } from "../../../core/measure/tests/catalog";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES } from "../../../theme/tokens";
import { TEST_ICONS } from "../../sessions/components/test-icons";
import type { StepProgress, TaskProgress } from "../domain/step-progress";

const TASK_STATUSES = {
  pending: { icon: Circle, tone: "muted", label: "To do" },
  skipped: { icon: CircleMinus, tone: "muted", label: "Skipped" },
  done: { icon: CircleCheck, tone: "normal", label: "Done" },
} as const;

function describeTask({ status, isStarted, sharingStepNumbers }: TaskProgress): string {
  const label = status === "pending" && isStarted ? "Unfinished" : TASK_STATUSES[status].label;
  const otherSteps = sharingStepNumbers.map((number) => `step ${number}`).join(" and ");
  return otherSteps ? `${label} · also serves ${otherSteps}` : label;
}

interface StepCardProps {
  readonly progress: StepProgress;
  readonly isNext: boolean;
  onOpenTask(taskId: string): void;
  onSkippedChange(skipped: boolean): void;
}

function StepAction({ progress: { step, status, canSkip }, onSkippedChange }: StepCardProps) {
  if (status === "done") return <Pill tone="normal" icon={Check} label="Done" />;
  if (!step.skipped && (status === "skipped" || !canSkip)) return null;
  const label = step.skipped ? "Include" : "Skip";
  return (
    <Button
      compact
      variant="secondary"
      label={label}
      accessibleName={`${label} ${getStepTitle(step)}`}
      onPress={() => onSkippedChange(!step.skipped)}
    />
  );
}

/** One step of a running protocol, with a row for each photo or video that it needs. */
export function StepCard(props: StepCardProps) {
  const { step, number, status, tasks } = props.progress;
  const palette = usePalette();
  const subtitleParts = [
    `Step ${number}`,
    props.isNext && "Up next",
    status === "skipped" && "Skipped",
  ];
  return (
    <View role="group" aria-label={`Step ${number}`}>
      <ListCard>
        <ListRow
          icon={TEST_ICONS[step.testType]}
          title={getStepTitle(step)}
          subtitle={subtitleParts.filter(Boolean).join(" · ")}
          trailing={<StepAction {...props} />}
        />
        {tasks.map((task) => {
          const { icon: Icon, tone } = TASK_STATUSES[task.status];
          return (
            <ListRow
              key={task.id}
              leading={<Icon size={SIZES.icon} color={palette[tone]} />}
              title={task.title}
              subtitle={describeTask(task)}
              onPress={() => props.onOpenTask(task.id)}
            />
          );
        })}
      </ListCard>
    </View>
  );
}
