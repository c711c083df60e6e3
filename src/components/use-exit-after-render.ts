import { type NavigationAction, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Leaves a form one render later, so that `isExiting` can turn its `UnsavedChangesGuard` off. */
export function useExitAfterRender() {
  const navigation = useNavigation();
  const [exitAction, exitScreen] = useState<NavigationAction>();
  useEffect(() => exitAction && navigation.dispatch(exitAction), [exitAction, navigation]);
  return { isExiting: exitAction !== undefined, exitScreen };
}
