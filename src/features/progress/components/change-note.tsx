import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import EqualApproximately from "lucide-react-native/icons/equal-approximately";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { LAYOUT, Row } from "../../../components/layout";
import { Pill } from "../../../components/pill";
import { Text } from "../../../components/text";
import { SPACING } from "../../../theme/tokens";
import { describeBaseline, formatVerdict, VERDICT_TONES } from "../domain/change-text";
import type { Change } from "../domain/changes";

// No arrows for improved and worse: a falling value is often the improvement.
const VERDICT_ICONS = {
  improved: ThumbsUp,
  worse: ThumbsDown,
  within_error: EqualApproximately,
  changed: ArrowLeftRight,
  incomparable: CircleSlash,
};

/** A verdict as colour, icon and word. */
export function VerdictPill({ change }: { readonly change: Change }) {
  const icon = change.estimated ? CircleDashed : VERDICT_ICONS[change.verdict];
  return <Pill label={formatVerdict(change)} tone={VERDICT_TONES[change.verdict]} icon={icon} />;
}

/** A verdict beside the earlier value and its date. Without a change, nothing is rendered. */
export function ChangeNote({ change }: { readonly change: Change | undefined }) {
  if (!change) return null;
  return (
    <Row wrap style={{ columnGap: SPACING.sm, rowGap: SPACING.xs }}>
      <VerdictPill change={change} />
      <Text variant="caption" tone="muted" style={LAYOUT.shrink}>
        {describeBaseline(change)}
      </Text>
    </Row>
  );
}
