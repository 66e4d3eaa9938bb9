import wavefile from "wavefile";

import { SOUNDS } from "../../art/sounds/sounds.js";
import { SAMPLE_RATE } from "../../art/sounds/synthesiser.js";

const LOUDEST_16_BIT = 32767;

function toWav(samples) {
  const wav = new wavefile.WaveFile();
  const levels = samples.map((level) => Math.round(level * LOUDEST_16_BIT));
  wav.fromScratch(1, SAMPLE_RATE, "16", levels);
  return wav.toBuffer();
}

/** A WAV file for each sound, and the module that lists them. */
export function soundFiles() {
  const names = Object.keys(SOUNDS);
  const index = [
    "// Written by `npm run art`.",
    ...names.map((name) => `import ${name} from "./${name}.wav";`),
    "",
    "// prettier-ignore",
    `export const SOUNDS = { ${names.join(", ")} };`,
    "",
  ];
  return [
    ...names.map((name) => ({
      path: `sounds/${name}.wav`,
      content: toWav(SOUNDS[name]()),
    })),
    { path: "sounds/sounds.js", content: index.join("\n") },
  ];
}
