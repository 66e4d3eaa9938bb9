// Written by `npm run art`. Sizes are in art pixels.
import wheelMorning from "./wheel-morning.png";
import wheelNoon from "./wheel-noon.png";
import wheelAfternoon from "./wheel-afternoon.png";
import wheelDusk from "./wheel-dusk.png";
import wheelNight from "./wheel-night.png";
import springBuiltMorning from "./spring-built-morning.png";
import springBuiltNoon from "./spring-built-noon.png";
import springBuiltAfternoon from "./spring-built-afternoon.png";
import springBuiltDusk from "./spring-built-dusk.png";
import springBuiltNight from "./spring-built-night.png";
import springBuiltFire1 from "./spring-built-fire1.png";
import springBuiltFire2 from "./spring-built-fire2.png";
import springBuiltFire3 from "./spring-built-fire3.png";
import summerBuiltMorning from "./summer-built-morning.png";
import summerBuiltNoon from "./summer-built-noon.png";
import summerBuiltAfternoon from "./summer-built-afternoon.png";
import summerBuiltDusk from "./summer-built-dusk.png";
import summerBuiltNight from "./summer-built-night.png";
import summerBuiltFire1 from "./summer-built-fire1.png";
import summerBuiltFire2 from "./summer-built-fire2.png";
import summerBuiltFire3 from "./summer-built-fire3.png";
import autumnBuiltMorning from "./autumn-built-morning.png";
import autumnBuiltNoon from "./autumn-built-noon.png";
import autumnBuiltAfternoon from "./autumn-built-afternoon.png";
import autumnBuiltDusk from "./autumn-built-dusk.png";
import autumnBuiltNight from "./autumn-built-night.png";
import autumnBuiltFire1 from "./autumn-built-fire1.png";
import autumnBuiltFire2 from "./autumn-built-fire2.png";
import autumnBuiltFire3 from "./autumn-built-fire3.png";
import winterBuiltMorning from "./winter-built-morning.png";
import winterBuiltNoon from "./winter-built-noon.png";
import winterBuiltAfternoon from "./winter-built-afternoon.png";
import winterBuiltDusk from "./winter-built-dusk.png";
import winterBuiltNight from "./winter-built-night.png";
import winterBuiltFire1 from "./winter-built-fire1.png";
import winterBuiltFire2 from "./winter-built-fire2.png";
import winterBuiltFire3 from "./winter-built-fire3.png";

// prettier-ignore
export const SHEETS = {
  "wheel-morning": { source: wheelMorning, width: 76, height: 19, frameWidth: 19, frameHeight: 19, gutter: 1 },
  "wheel-noon": { source: wheelNoon, width: 76, height: 19, frameWidth: 19, frameHeight: 19, gutter: 1 },
  "wheel-afternoon": { source: wheelAfternoon, width: 76, height: 19, frameWidth: 19, frameHeight: 19, gutter: 1 },
  "wheel-dusk": { source: wheelDusk, width: 76, height: 19, frameWidth: 19, frameHeight: 19, gutter: 1 },
  "wheel-night": { source: wheelNight, width: 76, height: 19, frameWidth: 19, frameHeight: 19, gutter: 1 },
  "spring-built-morning": { source: springBuiltMorning, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-noon": { source: springBuiltNoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-afternoon": { source: springBuiltAfternoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-dusk": { source: springBuiltDusk, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-night": { source: springBuiltNight, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-fire1": { source: springBuiltFire1, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-fire2": { source: springBuiltFire2, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "spring-built-fire3": { source: springBuiltFire3, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-morning": { source: summerBuiltMorning, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-noon": { source: summerBuiltNoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-afternoon": { source: summerBuiltAfternoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-dusk": { source: summerBuiltDusk, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-night": { source: summerBuiltNight, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-fire1": { source: summerBuiltFire1, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-fire2": { source: summerBuiltFire2, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "summer-built-fire3": { source: summerBuiltFire3, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-morning": { source: autumnBuiltMorning, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-noon": { source: autumnBuiltNoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-afternoon": { source: autumnBuiltAfternoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-dusk": { source: autumnBuiltDusk, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-night": { source: autumnBuiltNight, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-fire1": { source: autumnBuiltFire1, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-fire2": { source: autumnBuiltFire2, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "autumn-built-fire3": { source: autumnBuiltFire3, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-morning": { source: winterBuiltMorning, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-noon": { source: winterBuiltNoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-afternoon": { source: winterBuiltAfternoon, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-dusk": { source: winterBuiltDusk, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-night": { source: winterBuiltNight, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-fire1": { source: winterBuiltFire1, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-fire2": { source: winterBuiltFire2, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
  "winter-built-fire3": { source: winterBuiltFire3, width: 158, height: 100, frameWidth: 158, frameHeight: 100 },
};

// prettier-ignore
export const PIECES = {"jetty":{"left":-16,"top":-57,"width":23,"height":17,"sheetY":27,"sheetX":107},"treehouse":{"left":24,"top":-106,"width":45,"height":68,"sheetY":0,"sheetX":0},"bunting":{"left":-33,"top":-74,"width":70,"height":19,"sheetY":68,"sheetX":0},"sailboat":{"left":5,"top":-72,"width":20,"height":21,"sheetY":27,"sheetX":87},"cabin":{"left":27,"top":-74,"width":42,"height":47,"sheetY":0,"sheetX":45},"woodpile0":{"left":20,"top":-29,"width":3,"height":3,"sheetY":87,"sheetX":64},"woodpile1":{"left":18,"top":-33,"width":7,"height":7,"sheetY":87,"sheetX":57},"woodpile2":{"left":16,"top":-36,"width":11,"height":10,"sheetY":84,"sheetX":145},"woodpile3":{"left":14,"top":-36,"width":15,"height":10,"sheetY":87,"sheetX":42},"woodpile4":{"left":14,"top":-39,"width":15,"height":13,"sheetY":84,"sheetX":130},"woodpile5":{"left":12,"top":-39,"width":19,"height":13,"sheetY":87,"sheetX":0},"woodpile6":{"left":10,"top":-39,"width":23,"height":13,"sheetY":87,"sheetX":19},"woodpile7":{"left":8,"top":-43,"width":27,"height":17,"sheetY":48,"sheetX":97},"woodpile8":{"left":8,"top":-46,"width":27,"height":20,"sheetY":47,"sheetX":45},"bench":{"left":26,"top":42,"width":24,"height":17,"sheetY":51,"sheetX":124},"lanterns":{"left":-22,"top":33,"width":44,"height":27,"sheetY":0,"sheetX":87},"signpost":{"left":11,"top":44,"width":19,"height":17,"sheetY":65,"sheetX":97},"rock0":{"left":46,"top":47,"width":20,"height":16,"sheetY":68,"sheetX":70},"rock1":{"left":46,"top":47,"width":20,"height":16,"sheetY":68,"sheetX":116},"rock2":{"left":46,"top":47,"width":20,"height":16,"sheetY":68,"sheetX":136},"rock3":{"left":46,"top":47,"width":20,"height":16,"sheetY":82,"sheetX":90},"rock4":{"left":46,"top":47,"width":20,"height":16,"sheetY":84,"sheetX":70},"rock5":{"left":46,"top":47,"width":20,"height":16,"sheetY":84,"sheetX":110},"waterwheel":{"left":-51,"top":40,"width":27,"height":25,"sheetY":26,"sheetX":131},"vegetables":{"left":-66,"top":59,"width":24,"height":26,"sheetY":0,"sheetX":131},"beehives":{"left":42,"top":68,"width":25,"height":20,"sheetY":48,"sheetX":72}};
