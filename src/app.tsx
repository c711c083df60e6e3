import { useEffect, useMemo, useState } from "react";
import { StatusBar } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary, FailureScreen } from "./components/error-boundary";
import { LoadingScreen } from "./components/fallback-screens";
import { ToastHost } from "./components/toast";
import { type AppServices, type Services, ServicesContext, useServices } from "./core/services";
import { createStorage } from "./core/storage/storage";
import { OnboardingScreen } from "./features/onboarding/screens/onboarding-screen";
import { LockOverlay } from "./features/privacy/components/lock-overlay";
import { addStarterProtocols } from "./features/protocols/domain/add-starter-protocols";
import { UnsavedSessionBanner } from "./features/sessions/components/unsaved-session-banner";
import { loadSettings, useSetting } from "./features/settings/store/settings-store";
import { useEntitlementSync } from "./features/subscription/hooks/use-entitlement-sync";
import { RootNavigator } from "./navigation/root-navigator";
import { PaletteProvider } from "./theme/palette-provider";
import { PALETTES } from "./theme/palettes";

async function initializeApp({ device, storage }: AppServices): Promise<void> {
  await Promise.all([loadSettings(storage), storage.database.sweep(), device.loadFonts()]);
}

function MainContent() {
  const { storage } = useServices();
  useEntitlementSync();

  // After a failed write, the next launch tries again.
  useEffect(() => void addStarterProtocols(storage).catch(() => undefined), [storage]);

  return (
    <>
      <RootNavigator />
      <UnsavedSessionBanner />
      <LockOverlay />
    </>
  );
}

function Launcher() {
  const services = useServices();
  const disclaimerAccepted = useSetting("disclaimerAccepted");
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    if (status !== "loading") return;
    initializeApp(services).then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
  }, [services, status]);

  if (status === "failed") return <FailureScreen onRetry={() => setStatus("loading")} />;
  if (status === "loading") return <LoadingScreen />;
  // The navigator does not exist until the disclaimer is accepted, so no link can bypass it.
  return disclaimerAccepted ? <MainContent /> : <OnboardingScreen />;
}

export function App({ services }: { readonly services: Services }) {
  const palette = PALETTES[useSetting("theme")];
  const appServices = useMemo(
    () => ({ ...services, storage: createStorage(services.device) }),
    [services],
  );
  return (
    <ServicesContext value={appServices}>
      <SafeAreaProvider>
        <PaletteProvider palette={palette}>
          <StatusBar barStyle={palette.isDark ? "light-content" : "dark-content"} />
          <ErrorBoundary>
            <Launcher />
          </ErrorBoundary>
          <ToastHost />
        </PaletteProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
