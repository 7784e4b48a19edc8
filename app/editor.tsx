import { type ReactNode, useEffect, useState } from "react";
import { Text } from "react-native";

import Button from "@/components/Button";
import OptionList from "@/components/editor/OptionList";
import RowMenu from "@/components/editor/RowMenu";
import InnerScreen from "@/components/InnerScreen";
import { typography } from "@/constants/theme";
import { useBackButton } from "@/hooks/useBackButton";
import { editorText } from "@/locales/en/editor";
import {
  addRow,
  deleteRow,
  leaveDraft,
  moveRow,
  saveDraft,
  useDraftStore,
} from "@/store/draft.store";

import { EditorHeading, EditorRow } from "./editor-fields";
import EditorQuestion from "./editor-question";
import EditorSources from "./editor-sources";
import { backToDraw, type ScreenProps } from "./routes";

export default function EditorScreen({ navigation }: ScreenProps<"Editor">): ReactNode {
  const rowIds = useDraftStore(({ draft }) => draft?.rowIds);
  const isNew = useDraftStore(({ draft }) => !draft?.original);
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  useBackButton(leaveDraft);

  // Saving and discarding both close the draft, and that is what leaves the screen.
  useEffect(() => {
    if (!rowIds) navigation.dispatch(backToDraw);
  }, [rowIds, navigation]);
  if (!rowIds) return null;

  return (
    <InnerScreen
      title={isNew ? editorText.newTitle : editorText.editTitle}
      onBack={leaveDraft}
      footer={<Button label={editorText.save} onPress={saveDraft} />}
    >
      <OptionList
        rowIds={rowIds}
        header={
          <>
            <EditorHeading />
            <Text role="heading" aria-level={2} style={typography.caption}>
              {editorText.options(rowIds.length)}
            </Text>
          </>
        }
        renderRow={(id, index, list) => (
          <EditorRow key={id} id={id} index={index} list={list} onOpenMenu={setMenuRowId} />
        )}
        footer={<EditorSources onAskAi={() => navigation.navigate("Suggestions")} />}
        onMove={moveRow}
        onAdd={() => addRow()}
      />
      {menuRowId !== null && rowIds.includes(menuRowId) && (
        <RowMenu
          index={rowIds.indexOf(menuRowId)}
          rowCount={rowIds.length}
          onMove={moveRow}
          onDelete={() => deleteRow(menuRowId)}
          onClose={() => setMenuRowId(null)}
        />
      )}
      <EditorQuestion />
    </InnerScreen>
  );
}
