import type { ReactNode } from "react";

import InnerScreen from "@/components/InnerScreen";
import Page from "@/components/Page";
import { commonText } from "@/locales/en/common";
import { useDraftStore } from "@/store/draft.store";

import { backToDraw, type ScreenProps } from "./routes";

/** With a draft open, suggestions go into it; without one, they make a new group. */
export default function SuggestionsScreen({ navigation }: ScreenProps<"Suggestions">): ReactNode {
  const draft = useDraftStore((state) => state.draft);
  const leave = (): void => (draft ? navigation.goBack() : navigation.dispatch(backToDraw));

  return (
    <InnerScreen title={commonText.askAi} onBack={leave}>
      <Page />
    </InnerScreen>
  );
}
