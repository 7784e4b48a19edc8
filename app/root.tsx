import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import CrashBoundary from "@/components/CrashBoundary";
import Notices from "@/components/Notices";
import Placard from "@/components/Placard";
import TapShield from "@/components/TapShield";
import { colors } from "@/constants/theme";
import { useLaunch } from "@/hooks/useLaunch";
import { commonText, failureText } from "@/locales/en/common";
import { launchApp } from "@/store/launch.store";

import Navigator from "./navigator";

const queries = new QueryClient();

function Launched(): ReactNode {
  const launch = useLaunch();
  if (launch === "opening") return null;
  if (launch === "ready") return <Navigator />;
  return (
    <Placard
      emoji="🗂️"
      title={failureText.openTitle}
      message={failureText[launch]}
      actionLabel={commonText.tryAgain}
      onAction={launchApp}
    />
  );
}

export default function Root(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queries}>
          <StatusBar style="dark" />
          <CrashBoundary>
            <Launched />
          </CrashBoundary>
          <Notices />
          <TapShield />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
