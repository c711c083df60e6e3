import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createLazyComponent } from "../components/lazy-component";
import { HomeScreen } from "../features/subjects/screens/home-screen";
import type { TabParamList } from "./routes/stack-routes";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

const ExercisesScreen = createLazyComponent(
  async () => (await import("../features/exercises/screens/exercises-screen")).ExercisesScreen,
);
const ToolsScreen = createLazyComponent(
  async () => (await import("../features/tools/screens/tools-screen")).ToolsScreen,
);
const SettingsScreen = createLazyComponent(
  async () => (await import("../features/settings/screens/settings-screen")).SettingsScreen,
);

export const TAB_PATHS: Record<keyof TabParamList, string> = {
  Home: "",
  Exercises: "exercises",
  Tools: "tools",
  Settings: "settings",
};

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Exercises" component={ExercisesScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
