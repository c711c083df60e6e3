import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Diamond from "lucide-react-native/icons/diamond";
import Plus from "lucide-react-native/icons/plus";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Pill } from "../../../components/pill";
import { findLandmark, getLandmarkName } from "../../../core/measure/landmarks";
import { listSlotLandmarks } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";

/** In the order in which they are listed. */
const STATUS_PILLS = {
  missing: { label: "Missing", tone: "marked", icon: CircleAlert },
  estimated: { label: "Estimated", tone: "mild", icon: Diamond },
  optional: { label: "Optional", tone: "primary", icon: Plus },
  placed: { label: "Placed", tone: "normal", icon: Check },
} as const;

interface LandmarkRowsProps {
  readonly photo: Photo;
  readonly slot: PhotoSlot;
  onPress(key: string): void;
}

/** Every landmark of `slot` with its status, those that need attention first. */
export function LandmarkRows({ photo, slot, onPress }: LandmarkRowsProps) {
  function getStatus(key: string): keyof typeof STATUS_PILLS {
    const landmark = findLandmark(photo.landmarks, key);
    if (landmark) return landmark.confirmed ? "placed" : "estimated";
    return slot.requiredLandmarks.includes(key) ? "missing" : "optional";
  }

  return (
    <ListCard>
      {Object.entries(STATUS_PILLS).flatMap(([status, pill]) =>
        listSlotLandmarks(slot)
          .filter((key) => getStatus(key) === status)
          .map((key) => (
            <ListRow
              key={key}
              title={getLandmarkName(key)}
              trailing={<Pill {...pill} />}
              onPress={() => onPress(key)}
            />
          )),
      )}
    </ListCard>
  );
}
