import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";

import HistorySheet from "@/components/draw/HistorySheet";
import ResultCard from "@/components/draw/ResultCard";
import { type OpenGroup, restorable } from "@/lib/groups";
import type { Option } from "@/protocol/records";
import { whenStill } from "@/store/phase.store";
import { putBack, useRemovedStore } from "@/store/results.store";

interface DrawResultProps {
  current: OpenGroup;
  labels: string[];
  winner: number | null;
  isDrawing: boolean;
  onDraw: () => void;
  onRemove: (option: Option) => void;
}

export default function DrawResult({
  current,
  labels,
  winner,
  isDrawing,
  onDraw,
  onRemove,
}: DrawResultProps): ReactNode {
  const [showsHistory, setShowsHistory] = useState(false);
  const removed = restorable(
    useRemovedStore((state) => state.removed),
    current,
  );
  useFocusEffect(useCallback(() => () => setShowsHistory(false), []));
  const option = winner === null ? undefined : current.options[winner];

  return (
    <>
      <ResultCard
        labels={labels}
        winnerLabel={option?.label}
        isDrawing={isDrawing}
        removedCount={removed.length}
        onDrawAgain={onDraw}
        onRemove={() => option && onRemove(option)}
        onPutBack={whenStill(() => putBack(removed))}
        onShowHistory={whenStill(() => setShowsHistory(true))}
      />
      {showsHistory && (
        <HistorySheet results={current.results} onClose={() => setShowsHistory(false)} />
      )}
    </>
  );
}
