import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Touchable } from "../../../components/touchable";
import type { Session } from "../../../core/model/session";
import { formatDate } from "../../../core/text/dates";
import { describeVisit } from "../../../core/text/visit";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES } from "../../../theme/tokens";
import { VisitFields } from "./visit-fields";

/** A summary of an open session's visit details, which expands into their form. */
export function VisitDetails({ session }: { readonly session: Session }) {
  const { muted } = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const details = describeVisit(session.visit).join(" · ") || "Add examiner, pain or tags";
  return (
    <ListCard>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon={CalendarDays}
          title="Visit details"
          subtitle={`${formatDate(session.date)} · ${details}`}
          trailing={<Chevron size={SIZES.icon} color={muted} />}
        />
      </Touchable>
      {isExpanded && <VisitFields session={session} />}
    </ListCard>
  );
}
