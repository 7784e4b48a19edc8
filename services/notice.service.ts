import Toast from "react-native-toast-message";

const MIN_VISIBLE_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export function showNotice(message: string): void {
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ text1: message, visibilityTime });
}

/**
 * Runs `action` and says whether it worked. A failure stays on screen, with a button that runs the
 * whole action again, until it is retried or dismissed.
 */
export async function withRetryNotice(
  message: string,
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch {
    const retry = (): void => {
      Toast.hide();
      void withRetryNotice(message, action);
    };
    Toast.show({ text1: message, autoHide: false, props: { retry } });
    return false;
  }
}
