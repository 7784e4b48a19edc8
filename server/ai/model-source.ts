import { HttpError } from "@/protocol/http-error";
import { cleanLabels, distinctLabels, isUsableList } from "@/protocol/suggestions";

import type { ModelCall } from "./model-call";
import { buildPrompt } from "./prompt";
import { readReply } from "./reply/read-reply";
import type { Source } from "./source";

const CUT_OFF = "was cut off before its second option. If it reasons first, see AI_EXTRA_BODY.";

export function createModelSource(callModel: ModelCall): Source {
  return async ({ request, shown, signal }) => {
    const reply = await callModel(buildPrompt(request, shown), signal);
    const items = readReply(reply);
    // A whole list that is short, or even empty, means that the topic has run out.
    const repeats = items && !reply.isCutOff ? shown : [];
    const offered = distinctLabels([...cleanLabels(items ?? []), ...repeats]);
    if (isUsableList(offered)) return offered;

    console.warn(`AI: the model ${reply.isCutOff ? CUT_OFF : "gave no usable list."}`);
    throw new HttpError(502, "no_suggestions");
  };
}
