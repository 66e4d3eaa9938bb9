import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import Layer from "../../ui/Layer";

/** Puts the Scene out of reach while a page or a sheet lies over it. */
export default function SceneLayer({ children }) {
  const isCovered = useNavigationStore(selectIsSceneCovered);
  return <Layer isInUse={!isCovered}>{children}</Layer>;
}
