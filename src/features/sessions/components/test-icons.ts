import type { LucideIcon } from "lucide-react-native";
import Bone from "lucide-react-native/icons/bone";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import CornerRightDown from "lucide-react-native/icons/corner-right-down";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import ListChecks from "lucide-react-native/icons/list-checks";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Proportions from "lucide-react-native/icons/proportions";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Scale from "lucide-react-native/icons/scale";
import Shirt from "lucide-react-native/icons/shirt";
import UserRound from "lucide-react-native/icons/user-round";
import Video from "lucide-react-native/icons/video";
import type { TestType } from "../../../core/model/step";

export const TEST_ICONS: Readonly<Record<TestType, LucideIcon>> = {
  view_analysis: PersonStanding,
  head_neck_shoulders: UserRound,
  symmetry: Scale,
  knee: Bone,
  bend: CornerRightDown,
  range_of_motion: RotateCw,
  golden_ratio: Proportions,
  trunk_indices: Shirt,
  video: Video,
  goniometer: DraftingCompass,
  survey: ClipboardList,
  protocol: ListChecks,
};
