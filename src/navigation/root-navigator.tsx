import { DefaultTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { ErrorBoundary } from "../components/error-boundary";
import { usePalette } from "../theme/palette-provider";
import type { Route } from "./routes/define-route";
import { STACK_ROUTES } from "./routes/stack-routes";
import { TAB_PATHS, TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator();

const ROUTE_ENTRIES = Object.entries(STACK_ROUTES) as [string, Route<object>][];

const LINKING: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(ROUTE_ENTRIES.map(([name, route]) => [name, route.path])),
    },
  },
};

// From iOS 26, a back swipe can otherwise start anywhere, and takes over slider drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function RootNavigator() {
  const { isDark, page } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: page },
  };
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTE_ENTRIES.map(([name, { Screen }]) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) => <Screen {...route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
