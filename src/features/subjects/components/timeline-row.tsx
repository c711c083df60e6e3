import PencilLine from "lucide-react-native/icons/pencil-line";
import { StyleSheet } from "react-native";
import { ListCard } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { FlagPill, Pill } from "../../../components/pill";
import { StoredImage } from "../../../components/stored-image";
import { Text } from "../../../components/text";
import type { SessionSummary } from "../../../core/storage/summaries";
import { formatDate } from "../../../core/text/dates";
import { describeVisit } from "../../../core/text/visit";
import { SPACING } from "../../../theme/tokens";
import { TEST_ICONS } from "../../sessions/components/test-icons";

const THUMBNAIL_WIDTH = 52;

function SessionStatus({ summary }: { readonly summary: SessionSummary }) {
  const { status, flag, estimated, findingCount } = summary;
  if (status === "draft") return <Pill label="Draft" icon={PencilLine} />;
  return (
    <>
      <FlagPill flag={flag} estimated={estimated} />
      {findingCount > 0 && (
        <Text variant="caption" tone="muted">
          {findingCount} out of range
        </Text>
      )}
    </>
  );
}

interface TimelineRowProps {
  readonly summary: SessionSummary;
  onPress(): void;
}

export function TimelineRow({ summary, onPress }: TimelineRowProps) {
  const thumbnail = summary.thumbnailUri ? (
    <StoredImage path={summary.thumbnailUri} style={styles.thumbnail} />
  ) : (
    <IconTile icon={TEST_ICONS[summary.testType]} size={THUMBNAIL_WIDTH} />
  );
  const subtitle = [formatDate(summary.date), ...describeVisit(summary.visit)].join(" · ");
  return (
    <ListCard>
      <ListRow title={summary.title} subtitle={subtitle} leading={thumbnail} onPress={onPress}>
        <Row gap="sm" wrap style={styles.status}>
          <SessionStatus summary={summary} />
        </Row>
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_WIDTH, height: 68, borderRadius: SPACING.sm },
  status: { marginTop: SPACING.xs },
});
