import { type ReactNode, useCallback } from "react";
import { View } from "react-native";

import DrawHeader from "@/components/draw/DrawHeader";
import Placard from "@/components/Placard";
import { layout } from "@/constants/theme";
import { useDraftGuard } from "@/hooks/useDraftGuard";
import { DEFAULT_EMOJI } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";
import { openDraft } from "@/store/draft.store";
import { useGroupsStore } from "@/store/groups.store";
import { openNewGroupSheet } from "@/store/new-group-sheet.store";
import { whenStill } from "@/store/phase.store";

import DrawStage from "./draw-stage";
import type { ScreenProps } from "./routes";

export default function DrawScreen({ navigation }: ScreenProps<"Draw">): ReactNode {
  const current = useGroupsStore((state) => state.current);
  useDraftGuard(useCallback(() => navigation.navigate("Editor"), [navigation]));

  const edit = whenStill(() => {
    openDraft(current);
    navigation.navigate("Editor");
  });

  return (
    <View role="main" style={layout.fill}>
      <DrawHeader
        current={current}
        onEdit={edit}
        onOpenSettings={whenStill(() => navigation.navigate("Settings"))}
      />
      {current ? (
        <DrawStage key={current.group.id} current={current} onEdit={edit} />
      ) : (
        <Placard
          emoji={DEFAULT_EMOJI}
          title={drawText.emptyTitle}
          message={drawText.emptyDetail}
          actionLabel={drawText.emptyAction}
          onAction={openNewGroupSheet}
        />
      )}
    </View>
  );
}
