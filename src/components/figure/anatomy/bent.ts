import { traceEllipse, traceSymmetricOutline } from "../curves";
import { defineLines, pairFeatures, pairLandmarks } from "./features";
import type { BodyPart } from "./types";

// The parts that a forward bend foreshortens, as seen along the spine from the head.

const BACK = traceSymmetricOutline(`0,110.2 3,110.5 7.5,110.8 12.5,108.6 17,104.2 20.6,100.6
  21,94 14,87 0,84`);
const PELVIS = traceSymmetricOutline("0,101.6 6,102.4 12.6,100.2 16.2,94 15.6,87 8,82.5 0,81.5");
const CROWN = traceSymmetricOutline(`0,99 4.6,97.2 7.3,92.5 7.7,89.6 8.9,89 8.7,86 7.2,85 4.8,80.6
  1.4,79 0,77.8`);

export const BENT_BACK: BodyPart = {
  outline: BACK,
  contour: BACK,
  features: [
    { material: "skin", points: BACK },
    ...defineLines("0,110 0,101"),
    ...pairFeatures(...defineLines("5.5,107.4 8,104.4 13,102.4")),
  ],
  landmarks: pairLandmarks({ acromion: [20.4, 100], hump: [7.5, 110.8] }),
};

export const BENT_PELVIS: BodyPart = {
  outline: PELVIS,
  contour: [...PELVIS, ...PELVIS.slice(0, 1)],
  features: [{ material: "shorts", points: PELVIS }],
  landmarks: {},
};

export const BENT_HEAD: BodyPart = {
  outline: CROWN,
  contour: CROWN,
  features: [
    { material: "skin", points: CROWN },
    { material: "hair", points: traceEllipse([0, 90.2], 7.9, 9.3) },
  ],
  landmarks: {},
};
