import { readFileSync } from "node:fs";
import { join } from "node:path";

import { WaveFile } from "wavefile";

import { CLIPS, SAMPLE_RATE, synthesize } from "./sounds";

describe.each([
  ["tick", 20],
  ["bell", 1300],
])("the %s", (name, longestMs) => {
  const file = new WaveFile(readFileSync(join(__dirname, `../assets/sounds/${name}.wav`)));
  const samples = [...file.getSamples(true, Int16Array)];

  test("is what the script makes", () => {
    const made = synthesize(CLIPS[name]);
    expect(made).toHaveLength(samples.length);
    expect(samples.filter((sample, index) => Math.abs(sample - made[index]) > 1)).toEqual([]);
  });

  test("is over before its player is rewound, in a file of more than a second", () => {
    expect((1000 * samples.findLastIndex(Boolean)) / SAMPLE_RATE).toBeLessThanOrEqual(longestMs);
    expect(samples.length / SAMPLE_RATE).toBeGreaterThanOrEqual(1.1);
  });

  test("starts at once from silence, and peaks between -7 and -3 dB", () => {
    const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0) / 32_767;
    expect(samples.findIndex(Boolean)).toBe(1);
    expect(20 * Math.log10(peak)).toBeGreaterThan(-7);
    expect(20 * Math.log10(peak)).toBeLessThan(-3);
  });
});
