import { keepAbove, keepBelow, traceEllipse, traceOutline, traceSymmetricOutline } from "../curves";
import { defineLines, pairFeatures, pairLandmarks } from "./features";
import { defineArms, defineLeg } from "./limbs";
import type { Anatomy, Feature } from "./types";

const HEAD = traceSymmetricOutline(`0,175.4 4.6,174.2 7.1,170.6 7.4,166 8.3,166 8.9,164.4
  8.4,161.6 7.6,160 6.9,160 5.7,156.2 2.9,153.4 0,152.7`);

const HEAD_FROM_BEHIND = keepAbove(HEAD, 155.5);

const HAIR_CROWN = "0,176.3 4.7,175 7.5,171.2 7.8,166.6";

const TRUNK = traceSymmetricOutline(`0,162 5.2,160 5.4,154.5 6.1,150.6 9.5,148 14.5,146 19.6,144.1
  20,140 16.7,133 15.7,127 14.5,119 13.4,111 14,105 15.5,99 16.7,92 16,86 8,82.5 0,81.5`);

const OUTER_LEG = `0,93 6,92.5 8.1,89 8.4,82 7.6,72 6,61 4.9,53 4.8,48 5.2,42 5.7,35 4.7,25 3.1,15
  2.9,10.5 3.4,7.6`;
const INNER_LEG = `-3.6,8.2 -2.9,11.5 -3.1,17 -4.8,27 -5.6,35 -4.8,43 -5.1,49 -5.6,55 -6.6,65
  -7.8,76 -8.3,83 -7,91`;

const SHORTS: Feature = { material: "shorts", points: keepBelow(TRUNK, 95.5) };

const SHIRT: readonly Feature[] = [
  { material: "skin", points: keepAbove(TRUNK, 148) },
  { material: "shorts", points: keepBelow(TRUNK, 102) },
  { material: "shirt", points: keepBelow(keepAbove(TRUNK, 100), 149.4) },
];

const SHARED_ANATOMY = { shoulderX: 18.2, hipX: 8.8, arms: defineArms(-0.9) };

/** The figure facing the viewer, so that its left is +x. */
export const FRONT_ANATOMY: Anatomy = {
  ...SHARED_ANATOMY,
  head: {
    outline: HEAD,
    contour: HEAD,
    features: [
      { material: "skin", points: HEAD },
      {
        material: "hair",
        points: traceSymmetricOutline(`${HAIR_CROWN} 6.9,164.6 6.2,168 4.8,170.8 0,171.2`),
      },
      ...pairFeatures(
        { material: "eye", points: traceOutline("1.7,164.6 3.1,165.45 4.6,164.7 3.1,164.15") },
        { material: "hair", points: traceEllipse([3.1, 164.8], 0.62) },
        { material: "hair", points: traceOutline("1.5,166.8 3.4,167.3 5.1,166.6 3.4,166.8") },
        ...defineLines("1.7,164.7 3.1,165.45 4.6,164.8", "7.2,164 7.2,162.4 6.9,160.2"),
      ),
      ...defineLines("-1.3,160.7 0,160.1 1.3,160.7", "-2.2,157.7 0,157.1 2.2,157.7"),
    ],
    landmarks: { vertex: [0, 176], ...pairLandmarks({ eye: [3.1, 164.8], tragus: [7.3, 163] }) },
  },
  trunk: {
    outline: TRUNK,
    contour: TRUNK,
    features: [
      { material: "skin", points: TRUNK },
      ...pairFeatures(
        ...defineLines(
          "2.4,144.4 7,144.6 11,144.9 14.5,144.3",
          "3.5,127.4 8.5,126 13,128",
          "12.8,101 11.4,98.2 9.4,96",
        ),
      ),
      ...defineLines("-1.4,145.2 0,143.8 1.4,145.2", "-0.6,107.9 0,106.9 0.6,107.9"),
      SHORTS,
    ],
    shirtFeatures: [
      ...SHIRT,
      { material: "skin", points: keepBelow(traceEllipse([0, 150], 6.8, 6), 149.7) },
    ],
    landmarks: {
      sternal_notch: [0, 144.2],
      navel: [0, 107.5],
      ...pairLandmarks({
        acromion: [19, 144],
        axilla: [15.6, 131.5],
        waist: [13.4, 111],
        asis: [11.4, 98.2],
        hip: [8.8, 91],
      }),
    },
  },
  leg: defineLeg(
    traceOutline(`${OUTER_LEG} 3.4,5.4 4.9,2.7 5.5,0.9 4,0.1 0,0 -3.2,0.1 -4.2,1.5 -3.5,4.8
      ${INNER_LEG}`),
    [
      "-2.3,49.4 -1.5,46.8 0,46.2 1.5,46.8 2.3,49.4",
      ...["-1.5,2.2 -1.5,0.3", "0.4,2 0.5,0.3", "2.1,1.9 2.3,0.3", "3.6,1.8 3.9,0.4"],
    ],
    { knee: [0, 49], ankle: [0, 7.8], toe: [-0.4, 0.3] },
  ),
};

/** The figure facing away from the viewer, so that its left is -x. */
export const BACK_ANATOMY: Anatomy = {
  ...SHARED_ANATOMY,
  head: {
    outline: HEAD_FROM_BEHIND,
    contour: [],
    features: [
      { material: "skin", points: HEAD_FROM_BEHIND },
      {
        material: "hair",
        points: traceSymmetricOutline(`${HAIR_CROWN} 6.6,162.4 4.4,158.4 0,157.4`),
      },
    ],
    landmarks: { vertex: [0, 176], ...pairLandmarks({ ear: [-7.5, 160.1] }) },
  },
  trunk: {
    outline: TRUNK,
    contour: TRUNK,
    features: [
      { material: "skin", points: TRUNK },
      ...pairFeatures(
        ...defineLines("6,140 6.3,133 8.4,127 12,131", "3.8,101.2 4.5,100.2 5.3,101"),
      ),
      ...defineLines("-1,149.6 0,150.6 1,149.6", "0,145 0,104", "0,96.6 0,95"),
      SHORTS,
    ],
    shirtFeatures: SHIRT,
    landmarks: {
      C7: [0, 150],
      gluteal_cleft: [0, 96],
      ...pairLandmarks({
        acromion: [-19, 144],
        axilla: [-15.6, 131.5],
        scapula: [-8.4, 127],
        waist: [-13.4, 111],
        psis: [-4.5, 100.6],
      }),
    },
  },
  leg: defineLeg(
    traceOutline(`${OUTER_LEG} 3,5.2 4.2,2.6 4.6,0.8 2.6,0.1 0,0 -2.4,0.3 -3.3,2.2 -2.9,5.2
      ${INNER_LEG}`),
    ["-2.8,49.3 0,48.8 2.8,49.3", "1.2,16 0.9,10 1.6,5.4", "-1.2,16 -0.9,10 -1.6,5.4"],
    { knee: [0, 49], calf: [0, 21.5], achilles: [0, 7.8], heel: [0.4, 0.4] },
  ),
};
