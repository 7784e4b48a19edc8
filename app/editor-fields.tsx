import { memo, type ReactNode } from "react";

import GroupFields from "@/components/editor/GroupFields";
import OptionRow from "@/components/editor/OptionRow";
import type { RowList } from "@/components/editor/useRowList";
import { labelProblem, NAME_FIELD, nameProblem } from "@/lib/draft";
import { sliceColor } from "@/lib/draw/wheel";
import { editorText } from "@/locales/en/editor";
import type { LengthProblem } from "@/protocol/text";
import {
  addRow,
  deleteRow,
  focusFirstRow,
  setEmoji,
  setLabel,
  setName,
  useDraftStore,
} from "@/store/draft.store";

/* Each field subscribes to its own text, so a keystroke renders one row however many there are. */

interface FieldState {
  error: string | undefined;
  focusRequest: object | null;
}

function useFieldState(
  field: string,
  problem: LengthProblem | null,
  messages: Record<LengthProblem, string>,
): FieldState {
  const isShown = useDraftStore(
    ({ isSaveRefused }) => problem === "tooLong" || (problem !== null && isSaveRefused),
  );
  const focusRequest = useDraftStore(({ focusRequest }) =>
    focusRequest?.field === field ? focusRequest : null,
  );
  return { error: problem && isShown ? messages[problem] : undefined, focusRequest };
}

export function EditorHeading(): ReactNode {
  const name = useDraftStore(({ draft }) => draft?.name ?? "");
  const emoji = useDraftStore(({ draft }) => draft?.emoji ?? "");
  const state = useFieldState(NAME_FIELD, nameProblem(name), editorText.nameProblems);

  return (
    <GroupFields
      {...state}
      name={name}
      emoji={emoji}
      onChangeName={setName}
      onChangeEmoji={setEmoji}
      onSubmit={focusFirstRow}
    />
  );
}

interface EditorRowProps {
  id: string;
  index: number;
  list: RowList;
  onOpenMenu: (id: string) => void;
}

export const EditorRow = memo(function EditorRow({
  id,
  index,
  list,
  onOpenMenu,
}: EditorRowProps): ReactNode {
  const label = useDraftStore(({ draft }) => draft?.labels[id]);
  const color = useDraftStore(({ draft }) => sliceColor(index, draft?.rowIds.length ?? 0));
  const state = useFieldState(id, labelProblem(label), editorText.labelProblems);

  return (
    <OptionRow
      {...state}
      id={id}
      index={index}
      list={list}
      label={label ?? ""}
      color={color}
      onChange={(text) => setLabel(id, text)}
      onSubmit={() => addRow(id)}
      onDelete={() => deleteRow(id)}
      onOpenMenu={() => onOpenMenu(id)}
    />
  );
});
