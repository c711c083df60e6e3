import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { FlatList } from "react-native";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { Text } from "../../../components/text";
import { SearchField } from "../../../components/text-field";
import { SPACING } from "../../../theme/tokens";
import { searchSubjects } from "../domain/subject-list";
import { useSubjectList } from "../hooks/use-subject";
import { SubjectRow } from "./subject-row";

interface SubjectPickerProps {
  onPick(subjectId: string): void;
  onClose(): void;
  /** Called before the new-person form opens. */
  onAddSubject?(): void;
  /** Shown above the search field. */
  readonly children?: ReactNode;
}

export function SubjectPicker({ onPick, onClose, onAddSubject, children }: SubjectPickerProps) {
  const navigation = useNavigation();
  const subjectList = useSubjectList();
  const [query, setQuery] = useState("");
  if (subjectList.status === "loading") return null;
  const subjects = (subjectList.data ?? []).filter((subject) => !subject.archived);

  function pickSubject(subjectId: string) {
    onClose();
    onPick(subjectId);
  }

  function addSubject() {
    onClose();
    onAddSubject?.();
    navigation.navigate("SubjectEdit", {});
  }

  return (
    <Dialog
      title="Who is being assessed?"
      scrollable={false}
      actions={
        <Button variant="secondary" icon={UserPlus} label="New person" onPress={addSubject} />
      }
      onClose={onClose}
    >
      {children}
      {subjects.length > 0 && (
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={searchSubjects(subjects, query)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={{ gap: SPACING.sm }}
        renderItem={({ item }) => (
          <SubjectRow subject={item} onPress={() => pickSubject(item.id)} />
        )}
        ListEmptyComponent={
          <Text tone="muted">{query ? "Nobody has that name." : "Add a person to begin."}</Text>
        }
      />
    </Dialog>
  );
}
