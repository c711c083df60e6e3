/** Exercise ids for a value below and above the normal range, most useful first. */
interface FindingExercises {
  readonly low?: readonly string[];
  readonly high?: readonly string[];
}

/** A left-right difference gets the same exercises either way, since each works both sides. */
const applyToBothSides = (...exerciseIds: string[]) => ({ low: exerciseIds, high: exerciseIds });

const NECK_BEND = { low: ["neck-side-stretch", "neck-side-press"] };
const ARM_RAISE = { low: ["wall-climb", "wall-angel"] };
const TRUNK_BEND = { low: ["side-bend", "cat-cow"] };

/** Keyed by measure. Proportions, trunk indices and the bend test have no exercises. */
export const FINDING_EXERCISES: Readonly<Record<string, FindingExercises>> = {
  craniovertebral: { low: ["chin-tuck", "head-lift", "kneeling-head-lift"] },
  forward_shoulder: { high: ["doorway-stretch", "band-row", "band-outward-rotation"] },
  kyphosis: {
    low: ["upper-back-reach", "wall-push-up", "cat-cow"],
    high: ["chair-extension", "prone-back-lift", "wall-angel"],
  },
  lordosis: {
    low: ["seated-pelvic-rock", "prone-press-up", "hamstring-stretch"],
    high: ["pelvic-tilt", "dead-bug", "childs-pose"],
  },
  pelvic_tilt: {
    low: ["seated-pelvic-rock", "hamstring-stretch", "bird-dog"],
    high: ["hip-flexor-stretch", "pelvic-tilt", "bridge"],
  },
  trunk_lean_forward: {
    low: ["forearm-plank", "dead-bug", "curl-up"],
    high: ["hip-flexor-stretch", "bridge", "bird-dog"],
  },
  knee_hyperextension: { high: ["wall-sit", "single-leg-balance", "bridge"] },
  knee_alignment: {
    low: ["inner-thigh-pull", "single-leg-balance", "sit-to-stand"],
    high: ["band-side-step", "side-leg-raise", "sit-to-stand"],
  },
  rearfoot: {
    low: ["single-leg-balance", "foot-roll", "calf-stretch"],
    high: ["towel-curl", "heel-raise", "calf-stretch"],
  },
  head_tilt: applyToBothSides("neck-side-stretch", "neck-side-press"),
  shoulder_level: applyToBothSides("wall-angel", "neck-side-stretch", "band-pull-down"),
  scapula_level: applyToBothSides("band-pull-down", "wall-push-up", "wall-angel"),
  trunk_lean_sideways: applyToBothSides("side-plank", "side-bend", "bird-dog"),
  pelvis_level: applyToBothSides("side-leg-raise", "side-plank", "single-leg-balance"),
  neck_flexion: { low: ["neck-nod", "chin-tuck"] },
  neck_extension: { low: ["neck-nod", "kneeling-head-lift"] },
  neck_bend_left: NECK_BEND,
  neck_bend_right: NECK_BEND,
  shoulder_flexion: ARM_RAISE,
  shoulder_abduction: ARM_RAISE,
  shoulder_extension: { low: ["chest-opener", "doorway-stretch"] },
  elbow_flexion: { low: ["band-curl"] },
  elbow_extension: { low: ["band-curl", "wall-push-up"] },
  trunk_flexion: { low: ["childs-pose", "hamstring-stretch", "cat-cow"] },
  trunk_extension: { low: ["prone-press-up", "chair-extension", "cat-cow"] },
  trunk_bend_left: TRUNK_BEND,
  trunk_bend_right: TRUNK_BEND,
  hip_flexion: { low: ["knees-to-chest", "childs-pose"] },
  hip_extension: { low: ["hip-flexor-stretch", "bridge"] },
  hip_abduction: { low: ["side-leg-raise", "band-side-step"] },
  knee_flexion: { low: ["thigh-stretch", "knees-to-chest"] },
  knee_extension: { low: ["hamstring-stretch", "calf-stretch"] },
  ankle_dorsiflexion: { low: ["calf-stretch", "forefoot-lift"] },
  ankle_plantarflexion: { low: ["band-ankle-press", "heel-raise"] },
};
