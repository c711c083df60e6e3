import { Chip } from "../../../components/chips";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { isSideView } from "../../../core/measure/body-frame";
import { getLandmarkName } from "../../../core/measure/landmarks";
import type { SurveyAngle } from "../../../core/model/survey";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { type AngleChoice, listVideoLandmarks, VIDEO_ANGLES } from "../domain/video-angles";

async function listSideSurveyAngles(storage: Storage): Promise<SurveyAngle[]> {
  const surveys = await storage.surveys.list();
  return surveys.filter(({ view }) => isSideView(view)).flatMap(({ angles }) => angles);
}

function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface AnglePickerProps {
  readonly value: AngleChoice;
  onChange(changes: Partial<AngleChoice>): void;
}

/** The built-in angles and those of the user's side-view surveys. */
export function AnglePicker({ value, onChange }: AnglePickerProps) {
  const { angleKeys, surveyAngles } = value;
  const storedAngles = useStoredData(listSideSurveyAngles).data ?? [];
  // A chosen angle is listed as its snapshot, even after its survey was edited or deleted.
  const customAngles = new Map(
    [...storedAngles, ...surveyAngles].map((angle) => [angle.id, angle]),
  );
  const pointNames = listVideoLandmarks(value).map(getLandmarkName).join(", ");
  return (
    <Column gap="sm">
      <Row role="group" aria-label="Angles" gap="sm" wrap>
        {VIDEO_ANGLES.map(({ key, name }) => (
          <Chip
            key={key}
            label={name}
            checked={angleKeys.includes(key)}
            onPress={() => onChange({ angleKeys: toggleItem(angleKeys, key) })}
          />
        ))}
        {[...customAngles.values()].map((angle) => (
          <Chip
            key={angle.id}
            label={angle.label}
            checked={surveyAngles.includes(angle)}
            onPress={() => onChange({ surveyAngles: toggleItem(surveyAngles, angle) })}
          />
        ))}
      </Row>
      <Text variant="caption" tone={pointNames ? "muted" : "mild"}>
        {pointNames ? `Points needed: ${pointNames}.` : "Choose at least one angle."}
      </Text>
    </Column>
  );
}
