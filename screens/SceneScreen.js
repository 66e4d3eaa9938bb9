import Scene from "../components/SceneScreen/Scene";
import SceneLayer from "../components/SceneScreen/SceneLayer";

export default function SceneScreen({ laterParts }) {
  return (
    <SceneLayer canBeCovered={Boolean(laterParts)}>
      <Scene {...laterParts} />
    </SceneLayer>
  );
}
