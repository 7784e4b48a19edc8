import { runTrial, summarise } from "@/scripts/eval-ai-trial";
import { createModelCall } from "@/server/ai/model-call";
import { aiSettingsSchema } from "@/server/ai/settings";
import { readSettings } from "@/server/settings";
import { REQUEST, startAi } from "@/test-support/ai-backend";
import { answers, lists } from "@/test-support/model-server";

test("the evaluation counts each flaw in a model's replies", async () => {
  const { model } = await startAi({
    script: [
      lists(["A", "a", "B", "x".repeat(61)]),
      lists(["A", "C", "D"]),
      lists(["A", "B"]),
      answers(500, {}),
    ],
  });
  const callModel = createModelCall(readSettings(aiSettingsSchema, model.variables));
  const trials = [await runTrial(callModel, REQUEST), await runTrial(callModel, REQUEST)];

  expect(summarise(trials)).toMatchObject({
    "Requests answered": "75% (3 of 4)",
    "With the full count": "50% (2 of 4)",
    "Duplicates among the model's items": "11% (1 of 9)",
    "Labels cut short": "11% (1 of 9)",
    "New on Regenerate": "67% (2 of 3)",
  });
});
