import { InstrumentSans_400Regular } from "@expo-google-fonts/instrument-sans/400Regular";
import { InstrumentSans_600SemiBold } from "@expo-google-fonts/instrument-sans/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Routes } from "./routes";
import { AlbumPickerHost } from "./src/actions/albums/AlbumPickerHost";
import { AppSwitcherCover } from "./src/actions/vault/AppSwitcherCover";
import type { Device } from "./src/device/device";
import { ServicesContext } from "./src/kit/hooks/use-services";
import { StatusMessageHost } from "./src/kit/layout/StatusMessageHost";
import { DialogHost } from "./src/kit/overlays/DialogHost";
import { ScreenReaderLayer } from "./src/kit/overlays/ScreenReaderLayer";
import { darkTheme, lightTheme } from "./src/kit/theme/theme";
import { fontFamily } from "./src/kit/theme/typography";
import { FocusedScreenTheme } from "./src/kit/theme/ViewerTheme";
import { startServicesOnce } from "./src/lib/services";
import type { Services } from "./src/lib/services";

const FONTS = {
  [fontFamily.regular]: InstrumentSans_400Regular,
  [fontFamily.semibold]: InstrumentSans_600SemiBold,
  ...Ionicons.font,
};

function useStartedServices(device: Device): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void startServicesOnce(device).then(setServices);
  }, [device]);
  return services;
}

function AppContent({ services }: { services: Services }): ReactNode {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  // The access level decides the first route.
  const isAccessPending = useStore(
    services.library.store,
    ({ access, listingStatus }) => access === null && listingStatus === "loading",
  );
  if (isAccessPending) return null;

  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.dark,
    colors: { ...DefaultTheme.colors, background: theme.palette.background },
  };
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              <ScreenReaderLayer>
                <Routes />
              </ScreenReaderLayer>
              <FocusedScreenTheme>
                <AlbumPickerHost />
                <StatusMessageHost />
                <DialogHost />
              </FocusedScreenTheme>
            </PaperProvider>
            <ThemeProvider theme={theme}>
              <AppSwitcherCover />
            </ThemeProvider>
          </NavigationContainer>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing until it is ready, which keeps the native splash screen visible. */
export function App({ device }: { device: Device }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const services = useStartedServices(device);
  if (!services || !(areFontsLoaded || fontError)) return null;
  return <AppContent services={services} />;
}
