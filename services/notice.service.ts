import Toast from "react-native-toast-message";

const MIN_VISIBLE_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

let isRetryOffered = false;

export function withdrawRetry(): void {
  if (isRetryOffered) Toast.hide();
  isRetryOffered = false;
}

export function showNotice(message: string): void {
  isRetryOffered = false;
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ text1: message, visibilityTime });
}

/**
 * Runs `action` and says whether it worked. A failure stays on screen, with a button that runs the
 * whole action again, until it is retried, dismissed or withdrawn.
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
      withdrawRetry();
      void withRetryNotice(message, action);
    };
    isRetryOffered = true;
    Toast.show({ text1: message, autoHide: false, props: { retry } });
    return false;
  }
}
