import { keepAbove, keepBelow, traceEllipse, traceOutline } from "../curves";
import { defineLines } from "./features";
import { defineArms, defineLeg } from "./limbs";
import type { Anatomy } from "./types";

const HEAD = traceOutline(`1,175.4 6.5,174.3 9.9,171 10.9,167.3 10.7,165.4 11.7,163 12.8,161
  12.3,160.1 11.2,159.6 11.4,158.2 10.9,157.4 11.1,156.6 10.5,155.5 10.5,154 9.2,152.8 6,153.3
  2.8,155.2 -2,157.5 -5.6,160.5 -8.2,165 -7.8,170.5 -4.5,174.2`);

const HAIR = traceOutline(`10,171.6 9.9,174 6,175.9 0,176.2 -5.2,174.7 -8.5,170.8 -8.8,165
  -7,160.6 -5,158.6 -3.3,161 -2.5,165 -0.2,166.7 2,166 2.7,164.3 3.7,164.6 4.3,167.4 5.9,169.3
  6.6,171.3`);

const TRUNK = traceOutline(`-4.6,162 -4.7,157 -5.3,153 -6.8,150 -9.7,145 -11.8,138 -12.2,131
  -11.2,123 -9.4,115 -8,108 -9.1,101 -11.4,95 -12.1,89 -10.6,83.8 -6.5,81.2 0,81.6 7.6,83.4 9.2,90
  9.8,97 10.4,104 10.3,112 10.9,120 12,127 11.6,133 8.9,140 5.8,145.5 5.1,149 5.7,153 5,160`);

const LEG = traceOutline(`0,93 6,91 8.6,87 9,81 8.4,71 6.5,60 5.5,54 5.6,50 4.7,45.5 3.9,40
  3.3,30 2.8,19 3,12 4.6,8.4 9,5.6 14,3.4 18,2.4 19.6,1.1 18.4,0.1 13,0 6,0.5 0,0 -4,0.2 -5.5,2.3
  -4.8,6 -3.8,11 -4,18 -6,27 -7.5,35 -6.9,42 -5.4,48.5 -5.8,55 -7.4,65 -8.9,76 -10,84 -8.6,91`);

/** The figure seen from its right, so that it faces +x. */
export const SIDE_ANATOMY: Anatomy = {
  shoulderX: -1.5,
  hipX: 0,
  head: {
    outline: HEAD,
    contour: HEAD.filter(({ x }) => x > 5.5),
    features: [
      { material: "skin", points: HEAD },
      { material: "hair", points: HAIR },
      {
        material: "eye",
        points: traceOutline("7.6,164.8 8.7,165.4 9.7,165.2 9.6,164.3 8.7,164.3"),
      },
      { material: "hair", points: traceEllipse([9.3, 164.8], 0.42, 0.56) },
      { material: "hair", points: traceOutline("7.2,166.6 8.9,167.3 10.4,167 8.9,166.8") },
      ...defineLines(
        "7.6,164.8 8.7,165.45 9.8,165.25",
        "10.9,157.4 9.9,157.3 9.1,157.6",
        "11.5,160.5 10.7,160.4 10.6,161.2",
        "1.5,164.6 0.2,165.9 -1.6,165.2 -1.9,163 -0.8,160.8 0.6,160 1.5,161",
        "1.4,163.8 0.6,163 1.3,162.1",
        "0.3,164.8 -0.8,164.3 -0.7,162.7 0.1,161.7",
        "5.8,153.4 3.2,155.2 1.9,158",
      ),
    ],
    landmarks: { vertex: [1, 176], canthus: [7.6, 164.8], tragus: [1.3, 163] },
  },
  trunk: {
    outline: TRUNK,
    contour: TRUNK,
    features: [
      { material: "skin", points: TRUNK },
      ...defineLines("-6.4,102 -1,104 5,102.4 8,99", "11.2,124.6 8.6,124.4 6,126.2"),
      { material: "shorts", points: keepBelow(TRUNK, 96.5, -0.14) },
    ],
    shirtFeatures: [
      { material: "skin", points: keepAbove(TRUNK, 144) },
      { material: "shorts", points: keepBelow(TRUNK, 102) },
      { material: "shirt", points: keepBelow(keepAbove(TRUNK, 100.5, -0.08), 147.3, -0.36) },
    ],
    landmarks: {
      C7: [-6.8, 150],
      acromion: [-1.5, 143.8],
      thoracic_apex: [-12.2, 132],
      T12: [-9.4, 115],
      lumbar_apex: [-8, 108],
      psis: [-9.1, 101],
      asis: [8.4, 98],
      trochanter: [0, 90],
    },
  },
  arms: defineArms(1),
  leg: defineLeg(
    LEG,
    ["-1.3,8.6 -1.3,6.7 0.3,6 1.5,7", "3.6,52.4 3,50 3.4,47.6", "16,1.5 18.4,1"],
    { knee: [0, 49], malleolus: [0, 7.5], heel: [-4.8, 0.5], toe: [19.2, 0.5] },
  ),
};
