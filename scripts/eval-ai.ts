import { createModelCall } from "@/server/ai/model-call";
import { aiSettingsSchema } from "@/server/ai/settings";
import { readSettings, SettingsError } from "@/server/settings";

import { EVAL_REQUESTS } from "./eval-ai-topics";
import { runTrial, summarise, type Trial } from "./eval-ai-trial";

async function evaluate(): Promise<void> {
  const callModel = createModelCall(readSettings(aiSettingsSchema, process.env));
  if (!callModel) throw new SettingsError("Set AI_BASE_URL and AI_MODEL first: see docs/ai.md.");

  const trials: Trial[] = [];
  for (const request of EVAL_REQUESTS) {
    const trial = await runTrial(callModel, request);
    trials.push(trial);
    // No figure says whether the options suit the topic, so they are there to be read.
    console.log(`${request.topic} (${request.locale}, ${request.count}) ${request.hints}`);
    for (const { labels, failure } of trial.rounds) {
      console.log(`  ${failure ? `failed: ${failure}` : labels.join(" | ")}`);
    }
  }

  console.log();
  for (const [name, value] of Object.entries(summarise(trials))) {
    console.log(name.padEnd(36) + value);
  }
  if (trials.every(({ rounds }) => rounds.every(({ failure }) => failure))) process.exitCode = 1;
}

evaluate().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
});
