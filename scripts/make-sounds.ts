import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { WaveFile } from "wavefile";

import { ROOT } from "./project";
import { CLIPS, SAMPLE_RATE, synthesize } from "./sounds";

for (const [name, clip] of Object.entries(CLIPS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, "16", synthesize(clip));
  writeFileSync(join(ROOT, `assets/sounds/${name}.wav`), file.toBuffer());
}
