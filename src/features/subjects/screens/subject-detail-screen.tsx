import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Pencil from "lucide-react-native/icons/pencil";
import ScanLine from "lucide-react-native/icons/scan-line";
import Sheet from "lucide-react-native/icons/sheet";
import { useCallback, useState } from "react";
import { FlatList } from "react-native";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { EmptyState } from "../../../components/empty-state";
import { RecordFallback } from "../../../components/fallback-screens";
import { IconButton } from "../../../components/icon-button";
import { Column } from "../../../components/layout";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { formatCount } from "../../../core/text/numbers";
import { SPACING } from "../../../theme/tokens";
import { RoutineRow } from "../../exercises/components/routine-row";
import { ProgressSection } from "../../progress/components/progress-section";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { SubjectFacts } from "../components/subject-facts";
import { TimelineRow } from "../components/timeline-row";
import { useSubject } from "../hooks/use-subject";

const COLLAPSED_ROW_COUNT = 2;

const SEX_LABELS = { f: "Female", m: "Male", other: undefined };

export function SubjectDetailScreen({ subjectId }: { readonly subjectId: string }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { openSession } = useSessionFlow();
  const { status: subjectStatus, data: subject } = useSubject(subjectId);
  const { status: timelineStatus, data: timeline } = useStoredData(
    useCallback((storage: Storage) => storage.sessions.listSummaries(subjectId), [subjectId]),
  );
  if (!subject || !timeline) {
    const isLoading = subjectStatus === "loading" || timelineStatus === "loading";
    return <RecordFallback isLoading={isLoading} recordName="person" />;
  }

  const isCollapsible = timeline.length > COLLAPSED_ROW_COUNT;
  const completeCount = timeline.filter(({ status }) => status === "complete").length;
  const subtitleParts = [
    SEX_LABELS[subject.sex],
    formatCount(completeCount, "assessment"),
    subject.archived && "Archived",
  ];

  const exportButton = (
    <Button
      compact
      variant="text"
      icon={Sheet}
      label="Export CSV"
      onPress={() => navigation.navigate("DataExport", { subjectId })}
    />
  );
  const listHeader = (
    <Column gap="xl" style={{ paddingBottom: SPACING.xs }}>
      <SubjectFacts subject={subject} />
      <Section title="Timeline" action={completeCount > 0 && exportButton} />
    </Column>
  );
  const listFooter = (
    <Column gap="xl" style={{ paddingTop: isCollapsible ? 0 : SPACING.lg }}>
      {isCollapsible && (
        <Button
          compact
          variant="secondary"
          label={isExpanded ? "Show fewer" : `Show all ${timeline.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <ProgressSection subject={subject} sessionCount={completeCount} />
      <RoutineRow subject={subject} />
    </Column>
  );
  const emptyTimeline = (
    <Card>
      <EmptyState
        icon={ScanLine}
        title="No assessments yet"
        message="The first one sets the baseline that later ones are compared with."
      />
    </Card>
  );

  return (
    <Screen
      title={subject.name}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      headerActions={
        <IconButton
          icon={Pencil}
          label="Edit person"
          onPress={() => navigation.navigate("SubjectEdit", { subjectId })}
        />
      }
      actionBar={
        <Button
          icon={Camera}
          label="New assessment"
          onPress={() => navigation.navigate("NewSession", { subjectId })}
        />
      }
      scrollable={false}
    >
      <FlatList
        data={isExpanded ? timeline : timeline.slice(0, COLLAPSED_ROW_COUNT)}
        windowSize={5}
        contentContainerStyle={[CONTENT_STYLE, { gap: SPACING.sm }]}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        ListEmptyComponent={emptyTimeline}
        renderItem={({ item }) => (
          <TimelineRow summary={item} onPress={() => openSession(item.id)} />
        )}
      />
    </Screen>
  );
}
