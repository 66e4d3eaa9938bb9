import { readdirSync, readFileSync } from "node:fs";

const FOLDERS = [
  "components",
  "device",
  "hooks",
  "services",
  "stores",
  "ui",
  "utils",
];
const TWIN = /\.(web|demo)\.js$/;

function exportsOf(file) {
  const source = readFileSync(file, "utf8");
  const declared = source.matchAll(
    /^export (?:async )?(?:function|const|class) (\w+)|^export (default)/gm,
  );
  const listed = [...source.matchAll(/^export \{([^}]+)\}/gm)].flatMap(
    ([, names]) => names.match(/\w+(?=\s*(,|$))/g),
  );
  return [
    ...[...declared].map(([, name, byDefault]) => name ?? byDefault),
    ...listed,
  ].sort();
}

const twins = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
).filter((file) => TWIN.test(file));

// Lint checks imports against only one of each pair.
test.each(twins)("%s exports what its phone twin does", (file) => {
  expect(exportsOf(file)).not.toEqual([]);
  expect(exportsOf(file)).toEqual(exportsOf(file.replace(TWIN, ".js")));
});
