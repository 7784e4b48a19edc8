import type { ReactNode } from "react";

import { commonText } from "@/locales/en/common";

import Button from "./Button";
import Dialog from "./Dialog";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. The safe answer comes first, so that it takes the focus. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </Dialog>
  );
}
