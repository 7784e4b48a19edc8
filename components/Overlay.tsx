import type { ReactNode } from "react";
import { Modal } from "react-native";

import TapShield from "./TapShield";

interface OverlayProps {
  label: string;
  /** Android's back and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A see-through window over the whole screen, which keeps the focus inside it. */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
      <TapShield />
    </Modal>
  );
}
