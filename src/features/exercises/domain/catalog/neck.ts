import { RELAXED_FRONTAL_ARM } from "../../../../components/figure/pose";
import type { Exercise } from "../exercise";
import { ALL_FOURS, MAT, SUPINE } from "./positions";

const HEAD_AND_CHEST = { x: -31, y: 115, w: 70, h: 70 };

export const NECK_EXERCISES: readonly Exercise[] = [
  {
    id: "chin-tuck",
    title: "Chin tuck",
    area: "neck",
    goal: "correction",
    purpose: "Practises carrying the head over the shoulders instead of in front of them.",
    steps: [
      "Sit or stand tall and look straight ahead.",
      "Glide the head straight back, as if making a double chin.",
      "Hold for 5 seconds with the eyes level, then let go.",
    ],
    dose: "10 holds of 5 seconds",
    frequency: "Twice a day",
    caution: "Use a light effort. Stop if you feel dizzy or an arm tingles.",
    illustration: {
      start: { form: "side", neck: 26, head: -26 },
      end: { neck: -8, head: 10 },
      arrows: ["26,156 14,156"],
      focus: HEAD_AND_CHEST,
    },
  },
  {
    id: "neck-side-stretch",
    title: "Side neck stretch",
    area: "neck",
    goal: "relief",
    purpose: "Eases tightness between the ear and the top of the shoulder.",
    steps: [
      "Stand or sit tall with both shoulders low.",
      "Tip one ear towards its shoulder, still facing forward.",
      "Rest that side's hand on the head and breathe slowly.",
    ],
    dose: "3 holds of 20 seconds each side",
    frequency: "Once a day",
    caution: "Let the hand rest; never pull. Stop if anything spreads down the arm.",
    illustration: {
      start: { form: "front" },
      end: {
        neck: 20,
        head: 12,
        arm: { target: [21, 171.4], endAngle: 254, hand: "flat" },
        otherArm: RELAXED_FRONTAL_ARM,
      },
      arrows: ["-17,162 -14,172 -6,179"],
      focus: { x: -32, y: 112, w: 80, h: 78 },
    },
  },
  {
    id: "neck-nod",
    title: "Slow neck nod",
    area: "neck",
    goal: "relief",
    purpose: "Keeps a stiff neck moving through its forward and backward range.",
    steps: [
      "Sit or stand tall and lower the chin towards the chest.",
      "Lift the head slowly and carry on until you look up.",
      "Pause for a breath at each end.",
    ],
    dose: "8 slow repetitions",
    frequency: "Twice a day",
    caution: "Do not drop the head back. Stop at once if you feel dizzy or your sight changes.",
    illustration: {
      start: { form: "side", neck: 28, head: 14 },
      end: { neck: -18, head: -20 },
      arrows: ["19,152 20,165 14,177"],
      focus: HEAD_AND_CHEST,
    },
  },
  {
    id: "head-lift",
    title: "Lying head lift",
    area: "neck",
    goal: "strengthening",
    purpose: "Builds endurance in the deep muscles at the front of the neck.",
    steps: [
      "Lie on your back with the knees bent.",
      "Nod slightly, so that the chin moves towards the throat.",
      "Keep the nod and lift the head just clear of the mat.",
      "Hold for 5 seconds, then lower it slowly.",
    ],
    dose: "6 holds of 5 seconds",
    frequency: "3 days a week",
    caution: "If the chin pokes up or the neck hurts, do the nod without the lift.",
    illustration: {
      start: SUPINE,
      end: { neck: 10, head: 14 },
      props: [MAT],
      arrows: ["-93,8 -94,18 -91,28"],
      focus: { x: -106, y: -8, w: 104, h: 52 },
    },
  },
  {
    id: "neck-side-press",
    title: "Side neck press",
    area: "neck",
    goal: "strengthening",
    purpose: "Strengthens the muscles that hold the head upright, without moving the neck.",
    steps: [
      "Stand or sit with the head level. A mirror helps.",
      "Put one palm against the side of the head.",
      "Press head and hand gently together, so that neither moves.",
    ],
    dose: "5 holds of 5 seconds each side",
    frequency: "3 days a week",
    caution: "Use about a quarter of your strength and keep breathing.",
    illustration: {
      start: { form: "front" },
      end: {
        arm: { target: [12, 159], endAngle: 192, hand: "flat" },
        otherArm: RELAXED_FRONTAL_ARM,
      },
      arrows: ["28,171 16,171", "-24,171 -12,171"],
      focus: { x: -32, y: 112, w: 82, h: 78 },
    },
  },
  {
    id: "kneeling-head-lift",
    title: "Head lift on all fours",
    area: "neck",
    goal: "strengthening",
    purpose: "Trains the back of the neck to hold the head in line with the trunk.",
    steps: [
      "Kneel on all fours and let the head sink towards the floor.",
      "Keep looking down and draw the head up, level with the back.",
      "Hold for 5 seconds, then lower it slowly.",
    ],
    dose: "8 holds of 5 seconds",
    frequency: "3 days a week",
    caution: "Do not look forward, which pinches the back of the neck.",
    illustration: {
      start: { ...ALL_FOURS, neck: 48, head: -22 },
      end: { neck: 0, head: 8 },
      props: [MAT],
      arrows: ["93,42 96,52 95,64"],
    },
  },
];
