import { useState } from "react";
import { Button } from "../../../components/button";
import { ChipGroup } from "../../../components/chips";
import { Dialog } from "../../../components/dialog";
import { LandmarkFigure } from "../../../components/figure/landmark-figure";
import { Column } from "../../../components/layout";
import { Text } from "../../../components/text";
import { FieldError, SearchField } from "../../../components/text-field";
import { VIEW_LANDMARKS } from "../../../core/measure/landmark-catalog";
import { REFERENCE_NAMES } from "../../../core/measure/measures/survey-angles";
import type { PhotoView } from "../../../core/model/primitives";
import { toSearchKey } from "../../../core/text/strings";
import { nameSchema } from "../../tools/domain/names";
import {
  type AnglePoints,
  getPointName,
  POINT_ROLE_LABELS,
  POINT_ROLES,
  type PointRole,
  resolvePointKey,
} from "../domain/survey-points";

const FIGURE_HEIGHT = 380;

interface PointPickerProps {
  readonly view: PhotoView;
  readonly pointKeys: readonly string[];
  readonly angle: AnglePoints;
  readonly role: PointRole;
  onPick(key: string): void;
  onClose(): void;
}

/** Picks one point of an angle: on the figure, from the list, or by typing a new name. */
export function PointPicker({ view, pointKeys, angle, role, onPick, onClose }: PointPickerProps) {
  const [query, setQuery] = useState("");
  const searchKey = toSearchKey(query);
  const keys = role === "p2" ? [...Object.keys(REFERENCE_NAMES), ...pointKeys] : pointKeys;
  const options = keys
    .map((key) => ({ value: key, label: getPointName(key) }))
    .filter(({ label }) => toSearchKey(label).includes(searchKey));
  const { data: typedName, error } = nameSchema.safeParse(query);
  const typedKey = typedName === undefined ? undefined : resolvePointKey(typedName, keys);

  function pickPoint(key: string) {
    setQuery("");
    onPick(key);
  }

  const summary = (
    <Text role="status" variant="label" centered>
      {POINT_ROLES.map((pointRole) => getPointName(angle[pointRole]) || "…").join("  –  ")}
    </Text>
  );
  return (
    <Dialog
      title={`Choose the ${POINT_ROLE_LABELS[role].toLowerCase()}`}
      actions={angle.p1 !== "" && summary}
      onClose={onClose}
    >
      <SearchField label="Search, or name your own point" value={query} onChangeText={setQuery} />
      {searchKey !== "" && <FieldError message={error?.issues[0]?.message} />}
      {typedKey !== undefined && !keys.includes(typedKey) && (
        <Button
          compact
          variant="secondary"
          label={`Add “${typedName}” as your own point`}
          onPress={() => pickPoint(typedKey)}
        />
      )}
      {view !== "custom" && searchKey === "" && (
        <Column align="center">
          <LandmarkFigure
            view={view}
            landmarkKeys={VIEW_LANDMARKS[view]}
            activeKey={angle[role]}
            height={FIGURE_HEIGHT}
            onPressLandmark={pickPoint}
          />
        </Column>
      )}
      <ChipGroup label="Point" options={options} value={angle[role]} onChange={pickPoint} />
    </Dialog>
  );
}
