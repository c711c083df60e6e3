import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import moment from "moment";
import { useState } from "react";
import { FlatList } from "react-native";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { EmptyState } from "../../../components/empty-state";
import { Column } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { SearchField } from "../../../components/text-field";
import { SPACING } from "../../../theme/tokens";
import { QuarantineNotice } from "../../backup/components/quarantine-notice";
import { TipCard } from "../../exercises/components/tip-card";
import { useToday } from "../../exercises/hooks/use-today";
import { CaseloadOverview } from "../components/caseload-overview";
import { SubjectRow } from "../components/subject-row";
import { searchSubjects } from "../domain/subject-list";
import { useSubjectList } from "../hooks/use-subject";

const FILTER_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "archived", label: "Archived" },
] as const;

export function HomeScreen() {
  const navigation = useNavigation();
  const { status, data: subjects = [] } = useSubjectList();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<"active" | "archived">("active");

  const hasArchived = subjects.some((subject) => subject.archived);
  const showsArchived = hasArchived && filter === "archived";
  const filteredSubjects = subjects.filter((subject) => subject.archived === showsArchived);
  const addSubject = () => navigation.navigate("SubjectEdit", {});

  const listHeader = (
    <Column gap="lg" style={{ paddingBottom: SPACING.xs }}>
      {status === "failed" && (
        <Notice
          kind="error"
          message="Your people could not be loaded. Close Aplomb and open it again."
        />
      )}
      <QuarantineNotice />
      {/* A search hides these two, so that its results stay above the keyboard. */}
      {!query && subjects.length > 0 && (
        <CaseloadOverview subjects={subjects.filter(({ archived }) => !archived)} />
      )}
      {!query && <TipCard />}
      {subjects.length > 0 && (
        <Section title="People">
          <SearchField label="Search people" value={query} onChangeText={setQuery} />
          {hasArchived && (
            <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          )}
        </Section>
      )}
    </Column>
  );

  const emptyList =
    subjects.length > 0 ? (
      <Text tone="muted" centered>
        {query ? "Nobody has that name." : "Everyone is archived."}
      </Text>
    ) : (
      <Card>
        <EmptyState
          icon={UsersRound}
          title="Add your first person"
          message="Start with yourself or a client. A name or an alias is all it takes."
        >
          <Button icon={UserPlus} label="Add a person" onPress={addSubject} />
        </EmptyState>
      </Card>
    );

  return (
    <Screen
      isTab
      title="Aplomb"
      subtitle={moment(today).format("dddd D MMMM")}
      headerActions={<Button compact icon={UserPlus} label="New person" onPress={addSubject} />}
      scrollable={false}
    >
      <FlatList
        data={searchSubjects(filteredSubjects, query)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={[CONTENT_STYLE, { gap: SPACING.sm }]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={status === "ready" ? emptyList : null}
        renderItem={({ item }) => (
          <SubjectRow
            subject={item}
            onPress={() => navigation.navigate("SubjectDetail", { subjectId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
