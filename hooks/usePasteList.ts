import { useState } from "react";

import { roomIn } from "@/lib/draft";
import { parsePastedList } from "@/lib/paste";
import { pasteText } from "@/locales/en/editor";
import { readClipboard } from "@/services/clipboard.service";
import { showNotice } from "@/services/notice.service";
import { appendLabels, useDraftStore } from "@/store/draft.store";

interface PasteList {
  /** Why the box to paste into is open, or null while it is closed. */
  boxMessage: string | null;
  pasteFromClipboard: () => Promise<void>;
  addText: (text: string) => void;
  closeBox: () => void;
}

export function usePasteList(): PasteList {
  const [boxMessage, setBoxMessage] = useState<string | null>(null);

  function addText(text: string): void {
    const { draft } = useDraftStore.getState();
    if (!draft) return;
    const list = parsePastedList(text, roomIn(draft));
    if (list.kind !== "list") return setBoxMessage(pasteText[list.kind]);

    appendLabels(list.labels);
    setBoxMessage(null);
    const report = [
      pasteText.added(list.labels.length),
      list.cutCount > 0 && pasteText.cut(list.cutCount),
      list.overflowCount > 0 && pasteText.overflow(list.overflowCount),
      list.isCommaLine && pasteText.commaHint,
    ];
    showNotice(report.filter(Boolean).join(" "));
  }

  async function pasteFromClipboard(): Promise<void> {
    const text = await readClipboard();
    if (text === null) setBoxMessage(pasteText.denied);
    else addText(text);
  }

  return { boxMessage, pasteFromClipboard, addText, closeBox: () => setBoxMessage(null) };
}
