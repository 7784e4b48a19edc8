import { type ReactNode, useState } from "react";

import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Dialog from "@/components/Dialog";
import Field from "@/components/Field";
import { commonText } from "@/locales/en/common";
import { pasteText } from "@/locales/en/editor";

interface PasteBoxProps {
  message: string;
  onAdd: (text: string) => void;
  onClose: () => void;
}

export default function PasteBox({ message, onAdd, onClose }: PasteBoxProps): ReactNode {
  const [text, setText] = useState("");
  return (
    <Dialog title={pasteText.pasteList} onDismiss={onClose}>
      <Banner message={message} />
      <Field multiline label={pasteText.box} value={text} onChangeText={setText} />
      <Button label={pasteText.add} onPress={() => onAdd(text)} />
      <Button label={commonText.cancel} variant="plain" onPress={onClose} />
    </Dialog>
  );
}
