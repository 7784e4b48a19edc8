import type { ReactNode } from "react";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import PasteBox from "@/components/editor/PasteBox";
import { usePasteList } from "@/hooks/usePasteList";
import { commonText } from "@/locales/en/common";
import { pasteText } from "@/locales/en/editor";

interface EditorSourcesProps {
  onAskAi: () => void;
}

/** The ways to add many options at once. */
export default function EditorSources({ onAskAi }: EditorSourcesProps): ReactNode {
  const { boxMessage, pasteFromClipboard, addText, closeBox } = usePasteList();
  return (
    <>
      <ButtonRow>
        <Button
          label={pasteText.pasteList}
          icon="clipboard"
          variant="secondary"
          onPress={pasteFromClipboard}
        />
        <Button label={commonText.askAi} icon="zap" variant="secondary" onPress={onAskAi} />
      </ButtonRow>
      {boxMessage !== null && <PasteBox message={boxMessage} onAdd={addText} onClose={closeBox} />}
    </>
  );
}
