import { layer } from "./layers.js";

// prettier-ignore
export const FOX = layer(12, 9, [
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
  "...rroowwwDDaO.....",
  "...rooowwwwDaOO....",
  "..rrooowwwwwaOO....",
  "..rooorowwwwoOO....",
  "..roooroowwwoOO....",
  "..roooroowwrooO....",
  "..rroorooccrooO....",
  "..rrrrrBBrrrBBb....",
  "...rrrBBBBrrBBbb...",
]);

// prettier-ignore
export const TAIL = layer(9, 25, [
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
  "....rrr",
]);

// prettier-ignore
export const FLAME = layer(29, 19, [
  ".....o.....",
  ".....oo....",
  "....ooo....",
  "....oOo....",
  "...oOOo..o.",
  ".o.oOOoo.o.",
  ".oooOyOooo.",
  ".ooOOyOOoo.",
  "ooOOyyyOOoo",
  "oOOyyYyyOOo",
  "oOyyYYYyyOo",
  "oOyyYwYYyOo",
  "oOOyYwwYyOo",
  ".oOyYwwYOo.",
  "..oOyYYyo..",
]);

// prettier-ignore
export const FIREWOOD = layer(28, 34, [
  ".CttbOOttbC",
  "CtCbbBBbbCt",
  ".CBBBBBBBBC",
]);

// prettier-ignore
export const SPARKS = layer(32, 13, [
  "....y.",
  "......",
  "......",
  "O.....",
  ".....y",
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
