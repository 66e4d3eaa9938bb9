import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import Layer from "../../ui/Layer";

/** Puts the Scene out of reach while a page or a sheet lies over it, which none does until they have loaded. */
export default function SceneLayer({ canBeCovered, children }) {
  const isCovered = useNavigationStore(selectIsSceneCovered);
  return <Layer isInUse={!(canBeCovered && isCovered)}>{children}</Layer>;
}
