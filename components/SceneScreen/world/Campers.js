import { HEARTH } from "../../../constants/meadow";
import { animalLight } from "../../../utils/world/lights";
import { isInSight } from "../../../utils/world/view";
import Animal from "./Animal";
import SparkLight from "./SparkLight";
import Trace from "./Trace";

/** The traces and animals in view, and the light of any `spark` on its way. */
export default function Campers({
  walkers,
  shownLevel,
  traces,
  view,
  light,
  spark,
  isOffline,
  onPressAnimal,
  onPressTrace,
  ...figure
}) {
  return (
    <>
      {[...traces].map(([trace, spot]) => (
        <Trace
          {...figure}
          key={trace.key}
          trace={trace}
          spot={spot}
          light={animalLight(spot, light, shownLevel)}
          onPress={onPressTrace}
        />
      ))}
      {walkers.map((walker) => (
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
      {spark && (
        <SparkLight
          {...figure}
          key={spark.id}
          from={spark.from ?? HEARTH}
          to={spark.to}
        />
      )}
    </>
  );
}
