import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { RootSiblingParent } from "react-native-root-siblings";
import { Provider } from "react-redux";
import { ConfirmHost } from "@/components/ui/ConfirmHost";
import { ConsentNotice } from "@/features/privacy/ConsentNotice";
import type { RunningStore } from "@/redux/store";
import { releaseGates } from "@/services/navigation";
import { ThemeRoot, useColors, useScheme } from "@/theme";
import { AfterStart } from "./AfterStart";
import { takeStore } from "./app-store";
import { CrashScreen } from "./CrashScreen";
import { PlatformRoot } from "./PlatformRoot";
import { StorageFullBanner } from "./StorageFullBanner";

void SplashScreen.preventAutoHideAsync();

function Navigator(): ReactElement {
  const dark = useScheme() === "dark";
  const { background, card, border, primary, foreground } = useColors();
  const base = dark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background, card, border, primary, text: foreground };
  useEffect(() => releaseGates(), []);
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
      <ConsentNotice />
      <AfterStart />
    </ThemeProvider>
  );
}

/** Everything around the screens. The splash screen stays until the stored state is read. */
export function AppFrame(): ReactElement | null {
  const [running, setRunning] = useState<RunningStore>();
  useEffect(() => {
    const starting = takeStore();
    void starting.then(setRunning).then(SplashScreen.hideAsync);
    return () => void starting.then(({ stop }) => stop());
  }, []);
  if (!running) return null;
  return (
    <Provider store={running.store}>
      <PlatformRoot>
        <ThemeRoot>
          <RootSiblingParent>
            <Navigator />
            <StorageFullBanner />
            <ConfirmHost />
          </RootSiblingParent>
        </ThemeRoot>
      </PlatformRoot>
    </Provider>
  );
}
