import StepBack from "lucide-react-native/icons/step-back";
import StepForward from "lucide-react-native/icons/step-forward";
import type { ReactNode } from "react";
import { IconButton } from "../../../components/icon-button";
import { Row } from "../../../components/layout";
import type { FrameCursor } from "../hooks/use-frame-cursor";

interface FrameStepperProps {
  readonly cursor: FrameCursor;
  /** Shown between the two buttons. */
  readonly children: ReactNode;
}

export function FrameStepper({
  cursor: { index, lastIndex, moveTo },
  children,
}: FrameStepperProps) {
  return (
    <Row gap="sm">
      <IconButton
        icon={StepBack}
        label="Previous frame"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      {children}
      <IconButton
        icon={StepForward}
        label="Next frame"
        disabled={index === lastIndex}
        onPress={() => moveTo(index + 1)}
      />
    </Row>
  );
}
