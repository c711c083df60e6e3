import { CommonActions, useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import { useState } from "react";
import { EmptyState } from "../../../components/empty-state";
import { RecordFallback } from "../../../components/fallback-screens";
import { Column, Row } from "../../../components/layout";
import { Screen } from "../../../components/screen";
import { useIsWide } from "../../../theme/use-is-wide";
import { SlotPicker } from "../../sessions/components/slot-picker";
import { ChangeTable } from "../components/change-table";
import { ComparisonExports } from "../components/comparison-exports";
import { PhotoComparison } from "../components/photo-comparison";
import { SessionPairPicker } from "../components/session-pair-picker";
import { findMostChangedView } from "../domain/comparison";
import type { SessionIds } from "../domain/session-pair";
import { useComparison } from "../hooks/use-comparison";

const TITLE = "Before and after";

export function ComparisonScreen({
  subjectId,
  ...sessionIds
}: SessionIds & { readonly subjectId: string }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [slotId, setSlotId] = useState<string>();
  const { status, data: comparison } = useComparison(subjectId, sessionIds);
  if (status !== "ready") {
    return <RecordFallback isLoading={status === "loading"} recordName="comparison" />;
  }
  if (!comparison) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Columns2}
          title="Two assessments are needed"
          message="Repeat a test and save it, then come back to compare."
        />
      </Screen>
    );
  }

  const { subject, timeline, selection, views } = comparison;
  const view = views.find(({ slot }) => slot.id === slotId) ?? findMostChangedView(views);
  const Stack = isWide ? Row : Column;

  function selectSessions(nextIds: SessionIds) {
    // Without this, the view would jump to the one that changed most in the new pair.
    setSlotId(view?.slot.id);
    navigation.dispatch(CommonActions.setParams(nextIds));
  }

  return (
    <Screen
      title={TITLE}
      subtitle={subject.name}
      wide={isWide}
      actionBar={view && <ComparisonExports comparison={comparison} view={view} />}
    >
      <Stack gap="xl" align="stretch">
        <Column gap="md" fill={isWide}>
          <SessionPairPicker timeline={timeline} value={selection} onChange={selectSessions} />
          {view && (
            <SlotPicker
              slots={views.map(({ slot }) => slot)}
              slotId={view.slot.id}
              onChange={setSlotId}
            />
          )}
          {view ? (
            <PhotoComparison view={view} />
          ) : (
            <EmptyState
              icon={Columns2}
              title="No view in common"
              message="Choose two assessments that have a photo of the same view."
            />
          )}
        </Column>
        {view && (
          <Column fill={isWide}>
            <ChangeTable changes={view.changes} />
          </Column>
        )}
      </Stack>
    </Screen>
  );
}
