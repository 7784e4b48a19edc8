import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_BACKEND_PORT = "8080";

/** The web app is served by the backend; in development, it runs beside Expo's dev server. */
function servingHost(): string | null {
  if (!__DEV__) return Platform.OS === "web" ? location.origin : null;
  const host = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_BACKEND_PORT;
  return host ? `http://${host.replace(/:\d+$/, "")}:${port}` : null;
}

export const environment = {
  /** Null in a phone build that was given no backend. */
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "") || servingHost(),
  aiEnabled: process.env.EXPO_PUBLIC_AI_ENABLED !== "false",
};
