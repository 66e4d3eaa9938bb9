// Written by `npm run art`. Sizes are in art pixels.
import springCampMorning from "./spring-camp-morning.png";
import springTentsMorning from "./spring-tents-morning.png";
import springCherryMorning from "./spring-cherry-morning.png";
import springBirchMorning from "./spring-birch-morning.png";
import springMapleMorning from "./spring-maple-morning.png";
import springRowanMorning from "./spring-rowan-morning.png";
import springPondMorning from "./spring-pond-morning.png";
import springGroveMorning from "./spring-grove-morning.png";
import springOrchardMorning from "./spring-orchard-morning.png";
import springFringeMorning from "./spring-fringe-morning.png";
import springBackdropMorning from "./spring-backdrop-morning.png";
import springCampNoon from "./spring-camp-noon.png";
import springTentsNoon from "./spring-tents-noon.png";
import springCherryNoon from "./spring-cherry-noon.png";
import springBirchNoon from "./spring-birch-noon.png";
import springMapleNoon from "./spring-maple-noon.png";
import springRowanNoon from "./spring-rowan-noon.png";
import springPondNoon from "./spring-pond-noon.png";
import springGroveNoon from "./spring-grove-noon.png";
import springOrchardNoon from "./spring-orchard-noon.png";
import springFringeNoon from "./spring-fringe-noon.png";
import springBackdropNoon from "./spring-backdrop-noon.png";
import springCampAfternoon from "./spring-camp-afternoon.png";
import springTentsAfternoon from "./spring-tents-afternoon.png";
import springCherryAfternoon from "./spring-cherry-afternoon.png";
import springBirchAfternoon from "./spring-birch-afternoon.png";
import springMapleAfternoon from "./spring-maple-afternoon.png";
import springRowanAfternoon from "./spring-rowan-afternoon.png";
import springPondAfternoon from "./spring-pond-afternoon.png";
import springGroveAfternoon from "./spring-grove-afternoon.png";
import springOrchardAfternoon from "./spring-orchard-afternoon.png";
import springFringeAfternoon from "./spring-fringe-afternoon.png";
import springBackdropAfternoon from "./spring-backdrop-afternoon.png";
import springCampDusk from "./spring-camp-dusk.png";
import springTentsDusk from "./spring-tents-dusk.png";
import springCherryDusk from "./spring-cherry-dusk.png";
import springBirchDusk from "./spring-birch-dusk.png";
import springMapleDusk from "./spring-maple-dusk.png";
import springRowanDusk from "./spring-rowan-dusk.png";
import springPondDusk from "./spring-pond-dusk.png";
import springGroveDusk from "./spring-grove-dusk.png";
import springOrchardDusk from "./spring-orchard-dusk.png";
import springFringeDusk from "./spring-fringe-dusk.png";
import springBackdropDusk from "./spring-backdrop-dusk.png";
import springCampNight from "./spring-camp-night.png";
import springTentsNight from "./spring-tents-night.png";
import springCherryNight from "./spring-cherry-night.png";
import springBirchNight from "./spring-birch-night.png";
import springMapleNight from "./spring-maple-night.png";
import springRowanNight from "./spring-rowan-night.png";
import springPondNight from "./spring-pond-night.png";
import springGroveNight from "./spring-grove-night.png";
import springOrchardNight from "./spring-orchard-night.png";
import springFringeNight from "./spring-fringe-night.png";
import springBackdropNight from "./spring-backdrop-night.png";
import springCampFire1 from "./spring-camp-fire1.png";
import springTentsFire1 from "./spring-tents-fire1.png";
import springCherryFire1 from "./spring-cherry-fire1.png";
import springBirchFire1 from "./spring-birch-fire1.png";
import springMapleFire1 from "./spring-maple-fire1.png";
import springRowanFire1 from "./spring-rowan-fire1.png";
import springCampFire2 from "./spring-camp-fire2.png";
import springTentsFire2 from "./spring-tents-fire2.png";
import springCherryFire2 from "./spring-cherry-fire2.png";
import springBirchFire2 from "./spring-birch-fire2.png";
import springMapleFire2 from "./spring-maple-fire2.png";
import springRowanFire2 from "./spring-rowan-fire2.png";
import springCampFire3 from "./spring-camp-fire3.png";
import springTentsFire3 from "./spring-tents-fire3.png";
import springCherryFire3 from "./spring-cherry-fire3.png";
import springBirchFire3 from "./spring-birch-fire3.png";
import springMapleFire3 from "./spring-maple-fire3.png";
import springRowanFire3 from "./spring-rowan-fire3.png";
import summerCampMorning from "./summer-camp-morning.png";
import summerTentsMorning from "./summer-tents-morning.png";
import summerCherryMorning from "./summer-cherry-morning.png";
import summerBirchMorning from "./summer-birch-morning.png";
import summerMapleMorning from "./summer-maple-morning.png";
import summerRowanMorning from "./summer-rowan-morning.png";
import summerPondMorning from "./summer-pond-morning.png";
import summerGroveMorning from "./summer-grove-morning.png";
import summerOrchardMorning from "./summer-orchard-morning.png";
import summerFringeMorning from "./summer-fringe-morning.png";
import summerBackdropMorning from "./summer-backdrop-morning.png";
import summerCampNoon from "./summer-camp-noon.png";
import summerTentsNoon from "./summer-tents-noon.png";
import summerCherryNoon from "./summer-cherry-noon.png";
import summerBirchNoon from "./summer-birch-noon.png";
import summerMapleNoon from "./summer-maple-noon.png";
import summerRowanNoon from "./summer-rowan-noon.png";
import summerPondNoon from "./summer-pond-noon.png";
import summerGroveNoon from "./summer-grove-noon.png";
import summerOrchardNoon from "./summer-orchard-noon.png";
import summerFringeNoon from "./summer-fringe-noon.png";
import summerBackdropNoon from "./summer-backdrop-noon.png";
import summerCampAfternoon from "./summer-camp-afternoon.png";
import summerTentsAfternoon from "./summer-tents-afternoon.png";
import summerCherryAfternoon from "./summer-cherry-afternoon.png";
import summerBirchAfternoon from "./summer-birch-afternoon.png";
import summerMapleAfternoon from "./summer-maple-afternoon.png";
import summerRowanAfternoon from "./summer-rowan-afternoon.png";
import summerPondAfternoon from "./summer-pond-afternoon.png";
import summerGroveAfternoon from "./summer-grove-afternoon.png";
import summerOrchardAfternoon from "./summer-orchard-afternoon.png";
import summerFringeAfternoon from "./summer-fringe-afternoon.png";
import summerBackdropAfternoon from "./summer-backdrop-afternoon.png";
import summerCampDusk from "./summer-camp-dusk.png";
import summerTentsDusk from "./summer-tents-dusk.png";
import summerCherryDusk from "./summer-cherry-dusk.png";
import summerBirchDusk from "./summer-birch-dusk.png";
import summerMapleDusk from "./summer-maple-dusk.png";
import summerRowanDusk from "./summer-rowan-dusk.png";
import summerPondDusk from "./summer-pond-dusk.png";
import summerGroveDusk from "./summer-grove-dusk.png";
import summerOrchardDusk from "./summer-orchard-dusk.png";
import summerFringeDusk from "./summer-fringe-dusk.png";
import summerBackdropDusk from "./summer-backdrop-dusk.png";
import summerCampNight from "./summer-camp-night.png";
import summerTentsNight from "./summer-tents-night.png";
import summerCherryNight from "./summer-cherry-night.png";
import summerBirchNight from "./summer-birch-night.png";
import summerMapleNight from "./summer-maple-night.png";
import summerRowanNight from "./summer-rowan-night.png";
import summerPondNight from "./summer-pond-night.png";
import summerGroveNight from "./summer-grove-night.png";
import summerOrchardNight from "./summer-orchard-night.png";
import summerFringeNight from "./summer-fringe-night.png";
import summerBackdropNight from "./summer-backdrop-night.png";
import summerCampFire1 from "./summer-camp-fire1.png";
import summerTentsFire1 from "./summer-tents-fire1.png";
import summerCherryFire1 from "./summer-cherry-fire1.png";
import summerBirchFire1 from "./summer-birch-fire1.png";
import summerMapleFire1 from "./summer-maple-fire1.png";
import summerRowanFire1 from "./summer-rowan-fire1.png";
import summerCampFire2 from "./summer-camp-fire2.png";
import summerTentsFire2 from "./summer-tents-fire2.png";
import summerCherryFire2 from "./summer-cherry-fire2.png";
import summerBirchFire2 from "./summer-birch-fire2.png";
import summerMapleFire2 from "./summer-maple-fire2.png";
import summerRowanFire2 from "./summer-rowan-fire2.png";
import summerCampFire3 from "./summer-camp-fire3.png";
import summerTentsFire3 from "./summer-tents-fire3.png";
import summerCherryFire3 from "./summer-cherry-fire3.png";
import summerBirchFire3 from "./summer-birch-fire3.png";
import summerMapleFire3 from "./summer-maple-fire3.png";
import summerRowanFire3 from "./summer-rowan-fire3.png";
import autumnCampMorning from "./autumn-camp-morning.png";
import autumnTentsMorning from "./autumn-tents-morning.png";
import autumnCherryMorning from "./autumn-cherry-morning.png";
import autumnBirchMorning from "./autumn-birch-morning.png";
import autumnMapleMorning from "./autumn-maple-morning.png";
import autumnRowanMorning from "./autumn-rowan-morning.png";
import autumnPondMorning from "./autumn-pond-morning.png";
import autumnGroveMorning from "./autumn-grove-morning.png";
import autumnOrchardMorning from "./autumn-orchard-morning.png";
import autumnFringeMorning from "./autumn-fringe-morning.png";
import autumnBackdropMorning from "./autumn-backdrop-morning.png";
import autumnCampNoon from "./autumn-camp-noon.png";
import autumnTentsNoon from "./autumn-tents-noon.png";
import autumnCherryNoon from "./autumn-cherry-noon.png";
import autumnBirchNoon from "./autumn-birch-noon.png";
import autumnMapleNoon from "./autumn-maple-noon.png";
import autumnRowanNoon from "./autumn-rowan-noon.png";
import autumnPondNoon from "./autumn-pond-noon.png";
import autumnGroveNoon from "./autumn-grove-noon.png";
import autumnOrchardNoon from "./autumn-orchard-noon.png";
import autumnFringeNoon from "./autumn-fringe-noon.png";
import autumnBackdropNoon from "./autumn-backdrop-noon.png";
import autumnCampAfternoon from "./autumn-camp-afternoon.png";
import autumnTentsAfternoon from "./autumn-tents-afternoon.png";
import autumnCherryAfternoon from "./autumn-cherry-afternoon.png";
import autumnBirchAfternoon from "./autumn-birch-afternoon.png";
import autumnMapleAfternoon from "./autumn-maple-afternoon.png";
import autumnRowanAfternoon from "./autumn-rowan-afternoon.png";
import autumnPondAfternoon from "./autumn-pond-afternoon.png";
import autumnGroveAfternoon from "./autumn-grove-afternoon.png";
import autumnOrchardAfternoon from "./autumn-orchard-afternoon.png";
import autumnFringeAfternoon from "./autumn-fringe-afternoon.png";
import autumnBackdropAfternoon from "./autumn-backdrop-afternoon.png";
import autumnCampDusk from "./autumn-camp-dusk.png";
import autumnTentsDusk from "./autumn-tents-dusk.png";
import autumnCherryDusk from "./autumn-cherry-dusk.png";
import autumnBirchDusk from "./autumn-birch-dusk.png";
import autumnMapleDusk from "./autumn-maple-dusk.png";
import autumnRowanDusk from "./autumn-rowan-dusk.png";
import autumnPondDusk from "./autumn-pond-dusk.png";
import autumnGroveDusk from "./autumn-grove-dusk.png";
import autumnOrchardDusk from "./autumn-orchard-dusk.png";
import autumnFringeDusk from "./autumn-fringe-dusk.png";
import autumnBackdropDusk from "./autumn-backdrop-dusk.png";
import autumnCampNight from "./autumn-camp-night.png";
import autumnTentsNight from "./autumn-tents-night.png";
import autumnCherryNight from "./autumn-cherry-night.png";
import autumnBirchNight from "./autumn-birch-night.png";
import autumnMapleNight from "./autumn-maple-night.png";
import autumnRowanNight from "./autumn-rowan-night.png";
import autumnPondNight from "./autumn-pond-night.png";
import autumnGroveNight from "./autumn-grove-night.png";
import autumnOrchardNight from "./autumn-orchard-night.png";
import autumnFringeNight from "./autumn-fringe-night.png";
import autumnBackdropNight from "./autumn-backdrop-night.png";
import autumnCampFire1 from "./autumn-camp-fire1.png";
import autumnTentsFire1 from "./autumn-tents-fire1.png";
import autumnCherryFire1 from "./autumn-cherry-fire1.png";
import autumnBirchFire1 from "./autumn-birch-fire1.png";
import autumnMapleFire1 from "./autumn-maple-fire1.png";
import autumnRowanFire1 from "./autumn-rowan-fire1.png";
import autumnCampFire2 from "./autumn-camp-fire2.png";
import autumnTentsFire2 from "./autumn-tents-fire2.png";
import autumnCherryFire2 from "./autumn-cherry-fire2.png";
import autumnBirchFire2 from "./autumn-birch-fire2.png";
import autumnMapleFire2 from "./autumn-maple-fire2.png";
import autumnRowanFire2 from "./autumn-rowan-fire2.png";
import autumnCampFire3 from "./autumn-camp-fire3.png";
import autumnTentsFire3 from "./autumn-tents-fire3.png";
import autumnCherryFire3 from "./autumn-cherry-fire3.png";
import autumnBirchFire3 from "./autumn-birch-fire3.png";
import autumnMapleFire3 from "./autumn-maple-fire3.png";
import autumnRowanFire3 from "./autumn-rowan-fire3.png";
import winterCampMorning from "./winter-camp-morning.png";
import winterTentsMorning from "./winter-tents-morning.png";
import winterCherryMorning from "./winter-cherry-morning.png";
import winterBirchMorning from "./winter-birch-morning.png";
import winterMapleMorning from "./winter-maple-morning.png";
import winterRowanMorning from "./winter-rowan-morning.png";
import winterPondMorning from "./winter-pond-morning.png";
import winterGroveMorning from "./winter-grove-morning.png";
import winterOrchardMorning from "./winter-orchard-morning.png";
import winterFringeMorning from "./winter-fringe-morning.png";
import winterBackdropMorning from "./winter-backdrop-morning.png";
import winterCampNoon from "./winter-camp-noon.png";
import winterTentsNoon from "./winter-tents-noon.png";
import winterCherryNoon from "./winter-cherry-noon.png";
import winterBirchNoon from "./winter-birch-noon.png";
import winterMapleNoon from "./winter-maple-noon.png";
import winterRowanNoon from "./winter-rowan-noon.png";
import winterPondNoon from "./winter-pond-noon.png";
import winterGroveNoon from "./winter-grove-noon.png";
import winterOrchardNoon from "./winter-orchard-noon.png";
import winterFringeNoon from "./winter-fringe-noon.png";
import winterBackdropNoon from "./winter-backdrop-noon.png";
import winterCampAfternoon from "./winter-camp-afternoon.png";
import winterTentsAfternoon from "./winter-tents-afternoon.png";
import winterCherryAfternoon from "./winter-cherry-afternoon.png";
import winterBirchAfternoon from "./winter-birch-afternoon.png";
import winterMapleAfternoon from "./winter-maple-afternoon.png";
import winterRowanAfternoon from "./winter-rowan-afternoon.png";
import winterPondAfternoon from "./winter-pond-afternoon.png";
import winterGroveAfternoon from "./winter-grove-afternoon.png";
import winterOrchardAfternoon from "./winter-orchard-afternoon.png";
import winterFringeAfternoon from "./winter-fringe-afternoon.png";
import winterBackdropAfternoon from "./winter-backdrop-afternoon.png";
import winterCampDusk from "./winter-camp-dusk.png";
import winterTentsDusk from "./winter-tents-dusk.png";
import winterCherryDusk from "./winter-cherry-dusk.png";
import winterBirchDusk from "./winter-birch-dusk.png";
import winterMapleDusk from "./winter-maple-dusk.png";
import winterRowanDusk from "./winter-rowan-dusk.png";
import winterPondDusk from "./winter-pond-dusk.png";
import winterGroveDusk from "./winter-grove-dusk.png";
import winterOrchardDusk from "./winter-orchard-dusk.png";
import winterFringeDusk from "./winter-fringe-dusk.png";
import winterBackdropDusk from "./winter-backdrop-dusk.png";
import winterCampNight from "./winter-camp-night.png";
import winterTentsNight from "./winter-tents-night.png";
import winterCherryNight from "./winter-cherry-night.png";
import winterBirchNight from "./winter-birch-night.png";
import winterMapleNight from "./winter-maple-night.png";
import winterRowanNight from "./winter-rowan-night.png";
import winterPondNight from "./winter-pond-night.png";
import winterGroveNight from "./winter-grove-night.png";
import winterOrchardNight from "./winter-orchard-night.png";
import winterFringeNight from "./winter-fringe-night.png";
import winterBackdropNight from "./winter-backdrop-night.png";
import winterCampFire1 from "./winter-camp-fire1.png";
import winterTentsFire1 from "./winter-tents-fire1.png";
import winterCherryFire1 from "./winter-cherry-fire1.png";
import winterBirchFire1 from "./winter-birch-fire1.png";
import winterMapleFire1 from "./winter-maple-fire1.png";
import winterRowanFire1 from "./winter-rowan-fire1.png";
import winterCampFire2 from "./winter-camp-fire2.png";
import winterTentsFire2 from "./winter-tents-fire2.png";
import winterCherryFire2 from "./winter-cherry-fire2.png";
import winterBirchFire2 from "./winter-birch-fire2.png";
import winterMapleFire2 from "./winter-maple-fire2.png";
import winterRowanFire2 from "./winter-rowan-fire2.png";
import winterCampFire3 from "./winter-camp-fire3.png";
import winterTentsFire3 from "./winter-tents-fire3.png";
import winterCherryFire3 from "./winter-cherry-fire3.png";
import winterBirchFire3 from "./winter-birch-fire3.png";
import winterMapleFire3 from "./winter-maple-fire3.png";
import winterRowanFire3 from "./winter-rowan-fire3.png";

// prettier-ignore
export const SHEETS = {
  "spring-camp-morning": { source: springCampMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-morning": { source: springTentsMorning, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-morning": { source: springCherryMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-morning": { source: springBirchMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-morning": { source: springMapleMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-morning": { source: springRowanMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-pond-morning": { source: springPondMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-grove-morning": { source: springGroveMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-orchard-morning": { source: springOrchardMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-fringe-morning": { source: springFringeMorning, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "spring-backdrop-morning": { source: springBackdropMorning, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "spring-camp-noon": { source: springCampNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-noon": { source: springTentsNoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-noon": { source: springCherryNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-noon": { source: springBirchNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-noon": { source: springMapleNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-noon": { source: springRowanNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-pond-noon": { source: springPondNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-grove-noon": { source: springGroveNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-orchard-noon": { source: springOrchardNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-fringe-noon": { source: springFringeNoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "spring-backdrop-noon": { source: springBackdropNoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "spring-camp-afternoon": { source: springCampAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-afternoon": { source: springTentsAfternoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-afternoon": { source: springCherryAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-afternoon": { source: springBirchAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-afternoon": { source: springMapleAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-afternoon": { source: springRowanAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-pond-afternoon": { source: springPondAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-grove-afternoon": { source: springGroveAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-orchard-afternoon": { source: springOrchardAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-fringe-afternoon": { source: springFringeAfternoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "spring-backdrop-afternoon": { source: springBackdropAfternoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "spring-camp-dusk": { source: springCampDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-dusk": { source: springTentsDusk, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-dusk": { source: springCherryDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-dusk": { source: springBirchDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-dusk": { source: springMapleDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-dusk": { source: springRowanDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-pond-dusk": { source: springPondDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-grove-dusk": { source: springGroveDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-orchard-dusk": { source: springOrchardDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-fringe-dusk": { source: springFringeDusk, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "spring-backdrop-dusk": { source: springBackdropDusk, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "spring-camp-night": { source: springCampNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-night": { source: springTentsNight, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-night": { source: springCherryNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-night": { source: springBirchNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-night": { source: springMapleNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-night": { source: springRowanNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-pond-night": { source: springPondNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-grove-night": { source: springGroveNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-orchard-night": { source: springOrchardNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-fringe-night": { source: springFringeNight, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "spring-backdrop-night": { source: springBackdropNight, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "spring-camp-fire1": { source: springCampFire1, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-fire1": { source: springTentsFire1, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-fire1": { source: springCherryFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-fire1": { source: springBirchFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-fire1": { source: springMapleFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-fire1": { source: springRowanFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-camp-fire2": { source: springCampFire2, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-fire2": { source: springTentsFire2, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-fire2": { source: springCherryFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-fire2": { source: springBirchFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-fire2": { source: springMapleFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-fire2": { source: springRowanFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-camp-fire3": { source: springCampFire3, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "spring-tents-fire3": { source: springTentsFire3, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "spring-cherry-fire3": { source: springCherryFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-birch-fire3": { source: springBirchFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-maple-fire3": { source: springMapleFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "spring-rowan-fire3": { source: springRowanFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-camp-morning": { source: summerCampMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-morning": { source: summerTentsMorning, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-morning": { source: summerCherryMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-morning": { source: summerBirchMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-morning": { source: summerMapleMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-morning": { source: summerRowanMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-pond-morning": { source: summerPondMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-grove-morning": { source: summerGroveMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-orchard-morning": { source: summerOrchardMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-fringe-morning": { source: summerFringeMorning, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "summer-backdrop-morning": { source: summerBackdropMorning, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "summer-camp-noon": { source: summerCampNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-noon": { source: summerTentsNoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-noon": { source: summerCherryNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-noon": { source: summerBirchNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-noon": { source: summerMapleNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-noon": { source: summerRowanNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-pond-noon": { source: summerPondNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-grove-noon": { source: summerGroveNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-orchard-noon": { source: summerOrchardNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-fringe-noon": { source: summerFringeNoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "summer-backdrop-noon": { source: summerBackdropNoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "summer-camp-afternoon": { source: summerCampAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-afternoon": { source: summerTentsAfternoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-afternoon": { source: summerCherryAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-afternoon": { source: summerBirchAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-afternoon": { source: summerMapleAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-afternoon": { source: summerRowanAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-pond-afternoon": { source: summerPondAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-grove-afternoon": { source: summerGroveAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-orchard-afternoon": { source: summerOrchardAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-fringe-afternoon": { source: summerFringeAfternoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "summer-backdrop-afternoon": { source: summerBackdropAfternoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "summer-camp-dusk": { source: summerCampDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-dusk": { source: summerTentsDusk, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-dusk": { source: summerCherryDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-dusk": { source: summerBirchDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-dusk": { source: summerMapleDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-dusk": { source: summerRowanDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-pond-dusk": { source: summerPondDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-grove-dusk": { source: summerGroveDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-orchard-dusk": { source: summerOrchardDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-fringe-dusk": { source: summerFringeDusk, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "summer-backdrop-dusk": { source: summerBackdropDusk, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "summer-camp-night": { source: summerCampNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-night": { source: summerTentsNight, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-night": { source: summerCherryNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-night": { source: summerBirchNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-night": { source: summerMapleNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-night": { source: summerRowanNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-pond-night": { source: summerPondNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-grove-night": { source: summerGroveNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-orchard-night": { source: summerOrchardNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-fringe-night": { source: summerFringeNight, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "summer-backdrop-night": { source: summerBackdropNight, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "summer-camp-fire1": { source: summerCampFire1, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-fire1": { source: summerTentsFire1, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-fire1": { source: summerCherryFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-fire1": { source: summerBirchFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-fire1": { source: summerMapleFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-fire1": { source: summerRowanFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-camp-fire2": { source: summerCampFire2, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-fire2": { source: summerTentsFire2, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-fire2": { source: summerCherryFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-fire2": { source: summerBirchFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-fire2": { source: summerMapleFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-fire2": { source: summerRowanFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-camp-fire3": { source: summerCampFire3, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "summer-tents-fire3": { source: summerTentsFire3, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "summer-cherry-fire3": { source: summerCherryFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-birch-fire3": { source: summerBirchFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-maple-fire3": { source: summerMapleFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "summer-rowan-fire3": { source: summerRowanFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-camp-morning": { source: autumnCampMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-morning": { source: autumnTentsMorning, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-morning": { source: autumnCherryMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-morning": { source: autumnBirchMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-morning": { source: autumnMapleMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-morning": { source: autumnRowanMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-pond-morning": { source: autumnPondMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-grove-morning": { source: autumnGroveMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-orchard-morning": { source: autumnOrchardMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-fringe-morning": { source: autumnFringeMorning, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "autumn-backdrop-morning": { source: autumnBackdropMorning, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "autumn-camp-noon": { source: autumnCampNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-noon": { source: autumnTentsNoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-noon": { source: autumnCherryNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-noon": { source: autumnBirchNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-noon": { source: autumnMapleNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-noon": { source: autumnRowanNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-pond-noon": { source: autumnPondNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-grove-noon": { source: autumnGroveNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-orchard-noon": { source: autumnOrchardNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-fringe-noon": { source: autumnFringeNoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "autumn-backdrop-noon": { source: autumnBackdropNoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "autumn-camp-afternoon": { source: autumnCampAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-afternoon": { source: autumnTentsAfternoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-afternoon": { source: autumnCherryAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-afternoon": { source: autumnBirchAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-afternoon": { source: autumnMapleAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-afternoon": { source: autumnRowanAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-pond-afternoon": { source: autumnPondAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-grove-afternoon": { source: autumnGroveAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-orchard-afternoon": { source: autumnOrchardAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-fringe-afternoon": { source: autumnFringeAfternoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "autumn-backdrop-afternoon": { source: autumnBackdropAfternoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "autumn-camp-dusk": { source: autumnCampDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-dusk": { source: autumnTentsDusk, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-dusk": { source: autumnCherryDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-dusk": { source: autumnBirchDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-dusk": { source: autumnMapleDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-dusk": { source: autumnRowanDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-pond-dusk": { source: autumnPondDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-grove-dusk": { source: autumnGroveDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-orchard-dusk": { source: autumnOrchardDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-fringe-dusk": { source: autumnFringeDusk, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "autumn-backdrop-dusk": { source: autumnBackdropDusk, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "autumn-camp-night": { source: autumnCampNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-night": { source: autumnTentsNight, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-night": { source: autumnCherryNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-night": { source: autumnBirchNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-night": { source: autumnMapleNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-night": { source: autumnRowanNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-pond-night": { source: autumnPondNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-grove-night": { source: autumnGroveNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-orchard-night": { source: autumnOrchardNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-fringe-night": { source: autumnFringeNight, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "autumn-backdrop-night": { source: autumnBackdropNight, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "autumn-camp-fire1": { source: autumnCampFire1, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-fire1": { source: autumnTentsFire1, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-fire1": { source: autumnCherryFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-fire1": { source: autumnBirchFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-fire1": { source: autumnMapleFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-fire1": { source: autumnRowanFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-camp-fire2": { source: autumnCampFire2, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-fire2": { source: autumnTentsFire2, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-fire2": { source: autumnCherryFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-fire2": { source: autumnBirchFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-fire2": { source: autumnMapleFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-fire2": { source: autumnRowanFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-camp-fire3": { source: autumnCampFire3, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "autumn-tents-fire3": { source: autumnTentsFire3, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "autumn-cherry-fire3": { source: autumnCherryFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-birch-fire3": { source: autumnBirchFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-maple-fire3": { source: autumnMapleFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "autumn-rowan-fire3": { source: autumnRowanFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-camp-morning": { source: winterCampMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-morning": { source: winterTentsMorning, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-morning": { source: winterCherryMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-morning": { source: winterBirchMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-morning": { source: winterMapleMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-morning": { source: winterRowanMorning, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-pond-morning": { source: winterPondMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-grove-morning": { source: winterGroveMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-orchard-morning": { source: winterOrchardMorning, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-fringe-morning": { source: winterFringeMorning, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "winter-backdrop-morning": { source: winterBackdropMorning, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "winter-camp-noon": { source: winterCampNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-noon": { source: winterTentsNoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-noon": { source: winterCherryNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-noon": { source: winterBirchNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-noon": { source: winterMapleNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-noon": { source: winterRowanNoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-pond-noon": { source: winterPondNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-grove-noon": { source: winterGroveNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-orchard-noon": { source: winterOrchardNoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-fringe-noon": { source: winterFringeNoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "winter-backdrop-noon": { source: winterBackdropNoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "winter-camp-afternoon": { source: winterCampAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-afternoon": { source: winterTentsAfternoon, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-afternoon": { source: winterCherryAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-afternoon": { source: winterBirchAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-afternoon": { source: winterMapleAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-afternoon": { source: winterRowanAfternoon, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-pond-afternoon": { source: winterPondAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-grove-afternoon": { source: winterGroveAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-orchard-afternoon": { source: winterOrchardAfternoon, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-fringe-afternoon": { source: winterFringeAfternoon, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "winter-backdrop-afternoon": { source: winterBackdropAfternoon, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "winter-camp-dusk": { source: winterCampDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-dusk": { source: winterTentsDusk, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-dusk": { source: winterCherryDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-dusk": { source: winterBirchDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-dusk": { source: winterMapleDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-dusk": { source: winterRowanDusk, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-pond-dusk": { source: winterPondDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-grove-dusk": { source: winterGroveDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-orchard-dusk": { source: winterOrchardDusk, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-fringe-dusk": { source: winterFringeDusk, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "winter-backdrop-dusk": { source: winterBackdropDusk, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "winter-camp-night": { source: winterCampNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-night": { source: winterTentsNight, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-night": { source: winterCherryNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-night": { source: winterBirchNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-night": { source: winterMapleNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-night": { source: winterRowanNight, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-pond-night": { source: winterPondNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-grove-night": { source: winterGroveNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-orchard-night": { source: winterOrchardNight, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-fringe-night": { source: winterFringeNight, width: 192, height: 26, frameWidth: 192, frameHeight: 26 },
  "winter-backdrop-night": { source: winterBackdropNight, width: 384, height: 82, frameWidth: 384, frameHeight: 82, storedScale: 4 },
  "winter-camp-fire1": { source: winterCampFire1, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-fire1": { source: winterTentsFire1, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-fire1": { source: winterCherryFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-fire1": { source: winterBirchFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-fire1": { source: winterMapleFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-fire1": { source: winterRowanFire1, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-camp-fire2": { source: winterCampFire2, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-fire2": { source: winterTentsFire2, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-fire2": { source: winterCherryFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-fire2": { source: winterBirchFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-fire2": { source: winterMapleFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-fire2": { source: winterRowanFire2, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-camp-fire3": { source: winterCampFire3, width: 192, height: 248, frameWidth: 192, frameHeight: 248 },
  "winter-tents-fire3": { source: winterTentsFire3, width: 378, height: 35, frameWidth: 54, frameHeight: 35, gutter: 1 },
  "winter-cherry-fire3": { source: winterCherryFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-birch-fire3": { source: winterBirchFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-maple-fire3": { source: winterMapleFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
  "winter-rowan-fire3": { source: winterRowanFire3, width: 137, height: 51, frameWidth: 137, frameHeight: 51 },
};
