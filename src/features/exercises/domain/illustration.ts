import { getSceneBounds } from "../../../components/figure/draw-scene";
import type { Scene } from "../../../components/figure/scene";
import type { Illustration } from "./exercise";

export function createEndScene({ start, end, ...scene }: Illustration): Scene {
  return { ...scene, pose: { ...start, ...end } };
}

/** Both scenes share `focus`, so that the room stays still between them. */
export function createScenePair(illustration: Illustration) {
  const endScene = createEndScene(illustration);
  const startScene: Scene = { ...endScene, pose: illustration.start, arrows: [] };
  const focus = getSceneBounds(startScene, endScene);
  return { focus, startScene: { ...startScene, focus }, endScene: { ...endScene, focus } };
}
