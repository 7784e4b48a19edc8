import { getStringAsync, setStringAsync } from "expo-clipboard";

/** Null if reading is not allowed. iOS reports a refusal as an empty clipboard. */
export const readClipboard = (): Promise<string | null> => getStringAsync().catch(() => null);

export const writeClipboard = (text: string): Promise<boolean> => setStringAsync(text);
