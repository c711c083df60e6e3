import PencilLine from "lucide-react-native/icons/pencil-line";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Pill } from "../../../components/pill";
import type { SubjectSummary } from "../../../core/storage/summaries";
import { formatDate } from "../../../core/text/dates";
import { Avatar } from "./avatar";

interface SubjectRowProps {
  readonly subject: SubjectSummary;
  onPress(): void;
}

export function SubjectRow({
  subject: { name, lastAssessedAt, hasDraft },
  onPress,
}: SubjectRowProps) {
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={
          lastAssessedAt ? `Last assessed ${formatDate(lastAssessedAt)}` : "Not assessed yet"
        }
        leading={<Avatar name={name} />}
        trailing={hasDraft && <Pill label="Draft" icon={PencilLine} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
