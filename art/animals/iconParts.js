import { layer } from "./layers.js";

// prettier-ignore
export const FOX = layer(11, 9, [
  "..KK...........KK..",
  "..KKK.........KKK..",
  "..oKKK.......KKKO..",
  "..occoo.....ooccO..",
  "..occcoo...oocccO..",
  "..ocCCoooooooOCcO..",
  "..roooooooooooOOO..",
  ".rooooooooooooOOOO.",
  ".roooooooooooooOOO.",
  ".roooowkooooowkOOO.",
  "rrooookkoooookkwOOO",
  "rccwwwkkwoooOkkwwwY",
  "ccwppwwwwwooOwwwppY",
  ".ccwwwwwwwwkkwwwwY.",
  "..ccwwwwwwwwwwwwY..",
  "....ccccwwwwwwY....",
  "....dDDDDDDDaaa....",
  "....rdDDDDDaaO.....",
  "....roowwwDDaO.....",
  "....rooowwwDaOO....",
  "....rooowwwwaOO....",
  "...rrooowwwwoOO....",
  "...rooorowwwoOO....",
  "...rooorowwrooO....",
  "...rrooroocrooO....",
  "...rrrrrBBrrBBb....",
  "....rrBBBBrrBBb....",
]);

// prettier-ignore
export const TAIL = layer(9, 26, [
  "w......",
  "ww.....",
  "wwww...",
  "cwwww..",
  "cwoco..",
  "rooooo.",
  "rooooo.",
  "rrooooo",
  ".rroooo",
  "..rrrrr",
]);

// prettier-ignore
export const FLAME = layer(30, 21, [
  ".....o...",
  "....oo...",
  "....ooo..",
  "...oOOo..",
  "o..oOOo.o",
  "o.oOOOooo",
  "ooOOyOOoo",
  "oOOyyyOOo",
  "oOyyYyyOo",
  "oOyYYYyOo",
  "oOyYwYyOo",
  ".oOYwYOo.",
]);

// prettier-ignore
export const FIREWOOD = layer(29, 33, [
  ".ttbOyObt.",
  "CCbbBbbbCC",
  "CtBBBBBBtC",
]);

// prettier-ignore
export const SPARKS = layer(33, 14, [
  "...y.",
  ".....",
  ".....",
  ".O...",
  ".....",
  "....y",
]);

// prettier-ignore
export const MOON_AND_STARS = layer(3, 3, [
  ".......................A.................",
  ".......A.................................",
  "...............................YYY.......",
  "..............................YYY.......A",
  "..............................YY.........",
  ".................w............YY.........",
  "..............................YYY..Y.....",
  "...............................YYYY......",
  "..w......................................",
  ".........................................",
  ".........................................",
  ".......................................w.",
  "....A....................................",
]);

// prettier-ignore
export const PINE = layer(0, 0, [
  "....n....",
  "....n....",
  "...nnn...",
  "...nnn...",
  "..nnnnn..",
  "...nnn...",
  "..nnnnn..",
  ".nnnnnnn.",
  "..nnnnn..",
  ".nnnnnnn.",
  "nnnnnnnnn",
  "..nnnnn..",
  ".nnnnnnn.",
  "nnnnnnnnn",
  "nnnnnnnnn",
]);

// prettier-ignore
export const TUFTS = layer(5, 38, [
  "g.g.................................",
  ".g..................................",
  "....................................",
  ".....................G.G............",
  "......................G..........g.g",
  ".........g.g......................g.",
  "..........g.........................",
]);

// prettier-ignore
export const FLAME_SILHOUETTE = layer(4, 2, [
  ".......w........",
  ".......ww.......",
  "......wwww......",
  "......wwww......",
  ".....wwwwww.....",
  "....wwwwwww..w..",
  "....wwwwwww..ww.",
  "..w.wwwwwwwwwww.",
  ".wwwwwwwwwwwwwww",
  ".wwwwwww.wwwwwww",
  "wwwwwww..wwwwwww",
  "wwwwww....wwwwww",
  "wwwww.....wwwwww",
  "wwwww......wwwww",
  ".wwww......wwww.",
  "..wwww....wwww..",
  "....www..www....",
  "................",
  ".wwwwwwwwwwwwww.",
  ".wwwwwwwwwwwwww.",
]);
