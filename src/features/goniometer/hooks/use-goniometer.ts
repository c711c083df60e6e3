import { useState } from "react";
import { createId } from "../../../core/ids";
import type { Photo } from "../../../core/model/photo";
import type { Point } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import type { SurveyAngle } from "../../../core/model/survey";
import type { PointMove } from "../../editor/domain/canvas-points";
import { removeLandmark, setLandmark } from "../../editor/domain/landmark-edits";
import { usePhotoEdits } from "../../editor/hooks/use-photo-edits";
import { updateSession } from "../../sessions/store/session-store";
import { listUsedKeys } from "../../surveys/domain/survey-points";
import {
  createAngle,
  createPointKey,
  evaluateAngle,
  findUnplacedRole,
  listAngles,
  putAngle,
  removeAngle,
} from "../domain/angle-edits";

interface Selection {
  readonly angleId: string;
  readonly pointKey?: string;
}

/** The state and commands of the goniometer. A new angle is stored at its first change. */
export function useGoniometer(session: Session, photo: Photo) {
  const { editPhoto, history, clearHistory } = usePhotoEdits(session.id, photo.id);
  const storedAngles = listAngles(session);
  const incompleteAngle = storedAngles.find((angle) => !evaluateAngle(angle, photo));
  const [{ angleId, pointKey }, setSelection] = useState<Selection>(() => ({
    angleId: (incompleteAngle ?? storedAngles[0])?.id ?? createId(),
  }));

  const storedAngle = storedAngles.find(({ id }) => id === angleId);
  const activeAngle = storedAngle ?? createAngle(angleId, storedAngles);
  const angles = storedAngle ? storedAngles : [...storedAngles, activeAngle];
  const unplacedRole = findUnplacedRole(activeAngle, photo.landmarks);

  function updateAngle(changes: Partial<SurveyAngle> = {}) {
    updateSession(session.id, (draft) => putAngle(draft, { ...activeAngle, ...changes }));
  }

  function selectPoint(key: string) {
    const owner = angles.find((angle) => listUsedKeys([angle]).includes(key));
    if (owner) setSelection({ angleId: owner.id, pointKey: key });
  }

  function placePoint(key: string, position: Point) {
    if (!storedAngle) updateAngle();
    editPhoto((draft) => setLandmark(draft, key, position));
    selectPoint(key);
  }

  return {
    angles,
    activeAngle,
    incompleteAngle,
    unplacedRole,
    history,
    selectedPointKey: pointKey,
    canFinish: storedAngles.length > 0 && !incompleteAngle,

    selectPoint,
    /** Absent when the active angle has all of its points. */
    placeNextPoint:
      unplacedRole && ((position: Point) => placePoint(activeAngle[unplacedRole], position)),
    movePoint({ key, position, input }: PointMove) {
      editPhoto((draft) => setLandmark(draft, key, position), input === "nudge" ? key : undefined);
      selectPoint(key);
    },
    removePoint: (key: string) => editPhoto((draft) => removeLandmark(draft, key)),

    selectAngle: (id: string) => setSelection({ angleId: id }),
    addAngle: () => setSelection({ angleId: createId() }),
    renameAngle: (label: string) => updateAngle({ label }),

    // These two delete points, which an undo must not bring back without their angle.
    /** Measures against the line `referenceKey`, or against a new third point without one. */
    setReference(referenceKey?: string) {
      updateAngle({ p2: referenceKey ?? createPointKey(listUsedKeys(angles)) });
      clearHistory();
    },
    deleteAngle() {
      updateSession(session.id, (draft) => removeAngle(draft, angleId));
      clearHistory();
      setSelection({ angleId: angles.find(({ id }) => id !== angleId)?.id ?? createId() });
    },
  };
}

export type GoniometerControl = ReturnType<typeof useGoniometer>;
