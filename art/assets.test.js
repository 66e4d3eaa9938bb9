import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

const LARGEST_TEXTURE = 4096;

// In a process of its own, since drawing is several times slower inside Jest.
test("the files in assets/ are what `npm run art` makes of the source", () => {
  expect(
    execFileSync(process.execPath, ["scripts/art/staleAssets.js"], {
      encoding: "utf8",
    }),
  ).toBe("");
}, 180_000);

test("every image fits a phone's largest texture", () => {
  const images = readdirSync("assets", { recursive: true }).filter((name) =>
    name.endsWith(".png"),
  );
  const isTooLarge = (name) => {
    const header = readFileSync(`assets/${name}`);
    return (
      Math.max(header.readUInt32BE(16), header.readUInt32BE(20)) >
      LARGEST_TEXTURE
    );
  };
  expect(images).not.toEqual([]);
  expect(images.filter(isTooLarge)).toEqual([]);
});
