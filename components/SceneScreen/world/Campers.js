import { HEARTH } from "../../../constants/meadow";
import { animalLight } from "../../../utils/world/lights";
import {
  isInSight,
  tracesInView,
  walkersInView,
} from "../../../utils/world/view";
import Animal from "./Animal";
import SparkLight from "./SparkLight";
import Trace from "./Trace";

/** The traces and animals in view, and the light of any `sparks` on their way to `myWalker`. */
export default function Campers({
  life: { seats, walkers, shownLevel },
  traces,
  view,
  light,
  sparks,
  myWalker,
  isOffline,
  onPressAnimal,
  onPressTrace,
  ...figure
}) {
  return (
    <>
      {tracesInView(traces, seats, view).map(({ trace, spot }) => (
        <Trace
          {...figure}
          key={trace.key}
          trace={trace}
          spot={spot}
          light={animalLight(spot, light, shownLevel)}
          onPress={onPressTrace}
        />
      ))}
      {walkersInView(walkers, view).map((walker) => (
        <Animal
          {...figure}
          key={walker.member.key}
          walker={walker}
          isInSight={isInSight(walker, view)}
          isFaded={isOffline && walker.isLeaving}
          light={animalLight(walker, light, shownLevel)}
          onPress={onPressAnimal}
        />
      ))}
      {sparks && myWalker && (
        <SparkLight
          {...figure}
          key={sparks.ids[0]}
          from={walkers.get(sparks.members[0].userId) ?? HEARTH}
          to={myWalker}
        />
      )}
    </>
  );
}
