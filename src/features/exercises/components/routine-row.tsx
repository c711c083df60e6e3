import { useNavigation } from "@react-navigation/native";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import type { Subject } from "../../../core/model/subject";
import { formatCount } from "../../../core/text/numbers";

export function RoutineRow({ subject }: { readonly subject: Subject }) {
  const navigation = useNavigation();
  const exerciseCount = subject.routineExerciseIds.length;
  return (
    <ListCard>
      <ListRow
        icon={Dumbbell}
        title="Exercise routine"
        subtitle={exerciseCount > 0 ? formatCount(exerciseCount, "exercise") : "None chosen yet"}
        onPress={() => navigation.navigate("Routine", { subjectId: subject.id })}
      />
    </ListCard>
  );
}
