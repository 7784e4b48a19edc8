import type { ReactNode } from "react";

import Button from "@/components/Button";
import ConfirmDialog from "@/components/ConfirmDialog";
import Dialog from "@/components/Dialog";
import { editorText } from "@/locales/en/editor";
import { closeDraft, dismissQuestion, saveDraftAsNew, useDraftStore } from "@/store/draft.store";

/** Whatever must be answered before the editor can close. */
export default function EditorQuestion(): ReactNode {
  const question = useDraftStore((state) => state.question);
  if (question === null) return null;

  return question === "leave" ? (
    <ConfirmDialog
      title={editorText.leaveTitle}
      message={editorText.leaveDetail}
      confirmLabel={editorText.discard}
      cancelLabel={editorText.keep}
      onConfirm={closeDraft}
      onCancel={dismissQuestion}
    />
  ) : (
    <Dialog
      title={editorText.goneTitle}
      message={editorText.goneDetail}
      onDismiss={dismissQuestion}
    >
      <Button label={editorText.saveAsNew} onPress={saveDraftAsNew} />
      <Button label={editorText.discard} variant="plain" onPress={closeDraft} />
    </Dialog>
  );
}
