import { withoutMarkers } from "@/protocol/list-markers";
import { tidyText } from "@/protocol/text";

import { withoutDecoration } from "./decoration";
import { readJsonList } from "./json-list";
import { readTextList } from "./text-list";

export interface ModelReply {
  content: string;
  /** The deadline, the token budget or a broken connection ended it early. */
  isCutOff: boolean;
}

/** Some chat templates write the opening tag themselves, so the closing one may stand alone. */
const CLOSED_REASONING = /^[^]*(?:<\/(?:think|thinking|reasoning)>|\[\/THINK\])/i;
const OPEN_REASONING = /(?:<(?:think|thinking|reasoning)>|\[THINK\])[^]*$/i;

/** The items in a model's reply, or null when it holds no list, not even an empty one. */
export function readReply({ content, isCutOff }: ModelReply): string[] | null {
  const answer = content.replace(CLOSED_REASONING, "").replace(OPEN_REASONING, "");
  const jsonItems = readJsonList(answer);
  const items = jsonItems
    ? withoutMarkers(jsonItems.map(tidyText).filter(Boolean))
    : readTextList(isCutOff ? answer.slice(0, answer.lastIndexOf("\n") + 1) : answer);
  return jsonItems || items.length > 1 ? withoutDecoration(items.map(tidyText)) : null;
}
