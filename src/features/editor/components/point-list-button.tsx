import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { IconButton } from "../../../components/icon-button";
import { openPoint } from "../tools/point-actions";
import type { EditorProps } from "../tools/types";
import { LandmarkRows } from "./landmark-rows";

/** Opens the list of the slot's landmarks, from which any of them can be placed or reviewed. */
export function PointListButton({ editor }: EditorProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openGuide() {
    setIsOpen(false);
    navigation.navigate("Guide", { topic: "landmarks" });
  }

  function choosePoint(key: string) {
    setIsOpen(false);
    editor.selectTool("points");
    openPoint(editor, key);
  }

  return (
    <>
      <IconButton icon={ListChecks} label="All points" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title="All points"
          actions={<Button variant="secondary" label="How to find them" onPress={openGuide} />}
          onClose={() => setIsOpen(false)}
        >
          <LandmarkRows photo={editor.photo} slot={editor.slot} onPress={choosePoint} />
        </Dialog>
      )}
    </>
  );
}
