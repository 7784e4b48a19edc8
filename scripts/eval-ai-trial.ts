import { percentile } from "@/bench/figure";
import { HttpError } from "@/protocol/http-error";
import { LIMITS } from "@/protocol/limits";
import { distinctLabels, type SuggestionRequest } from "@/protocol/suggestions";
import { lengthProblem } from "@/protocol/text";
import type { ModelCall } from "@/server/ai/model-call";
import { createModelSource } from "@/server/ai/model-source";
import { pickFreshest } from "@/server/ai/recent";
import { readReply } from "@/server/ai/reply/read-reply";

export interface Round {
  /** What the model wrote, before it was shortened and de-duplicated. */
  items: string[];
  /** What the user would see. */
  labels: string[];
  failure?: string;
  ms: number;
}

/** Generate, then Regenerate. */
export interface Trial {
  request: SuggestionRequest;
  rounds: [Round, Round];
}

/** Takes the route's own path, but looks at the model's reply on the way. */
export async function runTrial(callModel: ModelCall, request: SuggestionRequest): Promise<Trial> {
  async function runRound(shown: string[]): Promise<Round> {
    let items: string[] = [];
    const source = createModelSource(async (prompt, signal) => {
      const reply = await callModel(prompt, signal);
      items = readReply(reply) ?? [];
      return reply;
    });
    const start = performance.now();
    try {
      const offered = await source({ request, shown, signal: new AbortController().signal });
      const labels = pickFreshest(offered, shown, request.count);
      return { items, labels, ms: performance.now() - start };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { items, labels: [], failure: error.code, ms: performance.now() - start };
    }
  }
  const first = await runRound([]);
  return { request, rounds: [first, await runRound(first.labels)] };
}

const sum = <T>(things: T[], valueOf: (thing: T) => number): number =>
  things.reduce((total, thing) => total + valueOf(thing), 0);

const share = (part: number, whole: number): string =>
  whole === 0 ? "none to judge" : `${Math.round((100 * part) / whole)}% (${part} of ${whole})`;

export function summarise(trials: Trial[]): Record<string, string> {
  const rounds = trials.flatMap(({ request, rounds }) =>
    rounds.map((round) => ({ ...round, isFull: round.labels.length === request.count })),
  );
  const answered = rounds.filter(({ failure }) => !failure);
  const items = rounds.flatMap((round) => round.items);
  const pairs = trials.map((trial) => trial.rounds).filter(([first]) => !first.failure);
  const latency = (rank: number): string => {
    const times = answered.map(({ ms }) => ms);
    return times.length === 0 ? "none to judge" : `${Math.round(percentile(times, rank))} ms`;
  };

  const duplicates = items.length - sum(rounds, (round) => distinctLabels(round.items).length);
  const cut = items.filter((item) => lengthProblem(item, LIMITS.label) === "tooLong");
  const novel = sum(
    pairs,
    ([first, second]) =>
      distinctLabels([...first.labels, ...second.labels]).length - first.labels.length,
  );
  const regenerated = sum(pairs, ([, second]) => second.labels.length);
  return {
    "Requests answered": share(answered.length, rounds.length),
    "With the full count": share(rounds.filter(({ isFull }) => isFull).length, rounds.length),
    "Duplicates among the model's items": share(duplicates, items.length),
    "Labels cut short": share(cut.length, items.length),
    "New on Regenerate": share(novel, regenerated),
    "Latency, median": latency(0.5),
    "Latency, 95th percentile": latency(0.95),
  };
}
