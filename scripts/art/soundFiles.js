import wavefile from "wavefile";

import { LOOPS } from "../../art/sounds/ambience.js";
import { SOUNDS } from "../../art/sounds/sounds.js";
import { SAMPLE_RATE } from "../../art/sounds/synthesiser.js";
import { LOOP_RATE } from "../../constants/sound.js";

const LOUDEST_16_BIT = 32767;

function toWav(samples, rate) {
  const wav = new wavefile.WaveFile();
  const levels = samples.map((level) => Math.round(level * LOUDEST_16_BIT));
  wav.fromScratch(1, rate, "16", levels);
  return wav.toBuffer();
}

/** A WAV file for each sound, and the module that lists them. */
function wavFiles(folder, sounds, rate) {
  const names = Object.keys(sounds);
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
      path: `${folder}/${name}.wav`,
      content: toWav(sounds[name](), rate),
    })),
    { path: `${folder}/sounds.js`, content: index.join("\n") },
  ];
}

export function soundFiles() {
  return wavFiles("sounds", SOUNDS, SAMPLE_RATE);
}

export function ambienceFiles() {
  return wavFiles("ambience", LOOPS, LOOP_RATE);
}
