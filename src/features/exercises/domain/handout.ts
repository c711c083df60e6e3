import { drawScene } from "../../../components/figure/draw-scene";
import { growToAspectRatio } from "../../../components/figure/drawing";
import { toSvgMarkup } from "../../../components/figure/drawing-markup";
import { PALETTES } from "../../../theme/palettes";
import { describeDose, type Illustration } from "./exercise";
import { listExercises } from "./exercises";
import { createScenePair } from "./illustration";

const PRINT_PALETTE = PALETTES[1];

export interface HandoutEntry {
  readonly id: string;
  readonly title: string;
  readonly purpose: string;
  readonly steps: readonly string[];
  readonly dose: string;
  readonly caution: string;
  /** An SVG document with the start position on the left and the end position on the right. */
  readonly illustrationSvg: string;
}

function renderIllustration(illustration: Illustration): string {
  const { focus, startScene, endScene } = createScenePair(illustration);
  const frame = growToAspectRatio(focus, 1);
  const panels = [startScene, endScene].map((scene) => drawScene(scene, frame, PRINT_PALETTE));
  return toSvgMarkup(panels, frame);
}

export function listHandoutEntries(exerciseIds: readonly string[]): HandoutEntry[] {
  return listExercises(exerciseIds).map((exercise) => {
    const { id, title, purpose, steps, caution } = exercise;
    const dose = describeDose(exercise);
    const illustrationSvg = renderIllustration(exercise.illustration);
    return { id, title, purpose, steps, dose, caution, illustrationSvg };
  });
}
