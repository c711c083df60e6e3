import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ChipGroup } from "../../../components/chips";
import { IconButton } from "../../../components/icon-button";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { formatResultValue } from "../../../core/measure/format";
import { isReferenceKey, REFERENCE_NAMES } from "../../../core/measure/measures/survey-angles";
import type { Photo } from "../../../core/model/photo";
import type { SurveyAngle } from "../../../core/model/survey";
import { useIsWide } from "../../../theme/use-is-wide";
import { evaluateAngle } from "../domain/angle-edits";
import type { GoniometerControl } from "../hooks/use-goniometer";
import { RenameDialog } from "./rename-dialog";

const THREE_POINTS = "three-points";

const KIND_OPTIONS = [
  { value: THREE_POINTS, label: "Three points" },
  ...Object.entries(REFERENCE_NAMES).map(([value, label]) => ({ value, label })),
];

function getInstruction({ activeAngle, unplacedRole, incompleteAngle }: GoniometerControl): string {
  if (unplacedRole === "p1") return "Tap the first end.";
  if (unplacedRole === "vertex" && !isReferenceKey(activeAngle.p2)) {
    return "Tap the vertex, where the lines meet.";
  }
  if (unplacedRole) return "Tap the second end.";
  if (incompleteAngle === activeAngle) return "Two points overlap. Drag them apart.";
  return incompleteAngle
    ? `Finish or delete ${incompleteAngle.label}.`
    : "Drag a point to adjust it.";
}

function describeAngle(angle: SurveyAngle, photo: Photo): string {
  const result = evaluateAngle(angle, photo);
  return result ? `${angle.label} · ${formatResultValue(result)}` : angle.label;
}

interface AnglePanelProps {
  readonly photo: Photo;
  readonly control: GoniometerControl;
  /** Called when an angle starts to depend on the photo's vertical. */
  onReferenceChosen(): void;
}

export function AnglePanel({ photo, control, onReferenceChosen }: AnglePanelProps) {
  const { angles, activeAngle } = control;
  const isWide = useIsWide();
  const [isRenaming, setIsRenaming] = useState(false);
  const kind = isReferenceKey(activeAngle.p2) ? activeAngle.p2 : THREE_POINTS;
  // The newest comes first, so that it is in view without scrolling.
  const angleOptions = angles
    .map((angle) => ({ value: angle.id, label: describeAngle(angle, photo) }))
    .reverse();

  function changeKind(newKind: string) {
    if (newKind === kind) return;
    if (newKind === THREE_POINTS) return control.setReference();
    control.setReference(newKind);
    onReferenceChosen();
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text role="status" variant="label" numberOfLines={2} style={LAYOUT.fill}>
          {getInstruction(control)}
        </Text>
        <IconButton icon={Pencil} label="Rename angle" onPress={() => setIsRenaming(true)} />
        <IconButton icon={Trash} label="Delete angle" onPress={control.deleteAngle} />
      </Row>
      <ChipGroup
        label="Kind of angle"
        layout="segmented"
        options={KIND_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      <Row gap="sm" align="flex-start">
        <Column fill>
          <ChipGroup
            label="Angle"
            layout={isWide ? "wrap" : "scroll"}
            options={angleOptions}
            value={activeAngle.id}
            onChange={control.selectAngle}
          />
        </Column>
        <IconButton
          icon={Plus}
          label="Add an angle"
          disabled={control.unplacedRole !== undefined}
          onPress={control.addAngle}
        />
      </Row>
      {isRenaming && (
        <RenameDialog
          name={activeAngle.label}
          takenNames={angles.filter((angle) => angle !== activeAngle).map(({ label }) => label)}
          onRename={control.renameAngle}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Column>
  );
}
