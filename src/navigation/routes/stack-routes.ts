import type { NavigatorScreenParams } from "@react-navigation/native";
import { EDITOR_ROUTES, type EditorParamList } from "./editor-routes";
import { EXERCISE_ROUTES, type ExerciseParamList } from "./exercise-routes";
import { MAIN_ROUTES, type MainParamList } from "./main-routes";
import { PRIVACY_ROUTES, type PrivacyParamList } from "./privacy-routes";
import { PROGRESS_ROUTES, type ProgressParamList } from "./progress-routes";
import { REPORT_ROUTES, type ReportParamList } from "./report-routes";
import { TOOL_ROUTES, type ToolParamList } from "./tool-routes";
import { VIDEO_ROUTES, type VideoParamList } from "./video-routes";

export type TabParamList = {
  Home: undefined;
  Exercises: undefined;
  Tools: undefined;
  Settings: undefined;
};

type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> } & MainParamList &
  EditorParamList &
  ReportParamList &
  VideoParamList &
  ToolParamList &
  ExerciseParamList &
  ProgressParamList &
  PrivacyParamList;

export const STACK_ROUTES = {
  ...MAIN_ROUTES,
  ...EDITOR_ROUTES,
  ...REPORT_ROUTES,
  ...VIDEO_ROUTES,
  ...TOOL_ROUTES,
  ...EXERCISE_ROUTES,
  ...PROGRESS_ROUTES,
  ...PRIVACY_ROUTES,
};

// Types `useNavigation()` everywhere, so that features need not import from navigation/.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
