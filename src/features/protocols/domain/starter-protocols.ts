import type { ConclusionRule, Protocol } from "../../../core/model/protocol";

/** Earlier than any edit, so that a restore prefers the user's version. */
const UNEDITED_AT = new Date(0).toISOString();

/** One rule for each abnormal flag; the marked one also gives `advice`. */
function defineRules(metricKey: string, text: string, advice: string): ConclusionRule[] {
  return [
    { metricKey, flag: "mild", text },
    { metricKey, flag: "marked", text: `${text} ${advice}` },
  ];
}

/** The ids are fixed, so that restoring a backup on another device does not duplicate them. */
export const STARTER_PROTOCOLS: readonly Protocol[] = [
  {
    id: "starter-desk-worker",
    name: "Desk worker",
    steps: [
      { id: "upper-body", testType: "head_neck_shoulders" },
      { id: "neck-motion", testType: "range_of_motion", motionKeys: ["neck_sagittal"] },
    ],
    conclusionRules: [
      ...defineRules(
        "craniovertebral",
        "Seen from the {side}, the head is held forward ({value}).",
        "Review the screen height, and take regular breaks.",
      ),
      ...defineRules(
        "forward_shoulder",
        "The {side} shoulder is rounded ({value}).",
        "Chest stretches and upper-back strengthening may help.",
      ),
    ],
    updatedAt: UNEDITED_AT,
  },
  {
    id: "starter-scoliosis-screen",
    name: "Scoliosis screen",
    steps: [
      { id: "symmetry", testType: "symmetry" },
      { id: "trunk-indices", testType: "trunk_indices" },
      { id: "bend", testType: "bend" },
    ],
    conclusionRules: [
      ...defineRules(
        "bend_rotation",
        "The forward bend shows {value} of trunk rotation, with the {side} side lower.",
        "A doctor should examine the spine.",
      ),
      ...defineRules(
        "potsi",
        "The back is less symmetric than usual (POTSI {value}).",
        "A doctor should confirm this.",
      ),
    ],
    updatedAt: UNEDITED_AT,
  },
  {
    id: "starter-lower-limb",
    name: "Lower limb",
    steps: [
      { id: "knee", testType: "knee" },
      { id: "knee-motion", testType: "range_of_motion", motionKeys: ["knee_sagittal"] },
      { id: "video", testType: "video" },
    ],
    conclusionRules: [
      ...defineRules(
        "knee_alignment",
        "The {side} knee is {value} out of line with the hip and ankle.",
        "A clinician should examine the leg.",
      ),
      ...defineRules(
        "knee_flexion",
        "The {side} knee bends to {value}, less than usual.",
        "A clinician should look for the cause.",
      ),
    ],
    updatedAt: UNEDITED_AT,
  },
];
