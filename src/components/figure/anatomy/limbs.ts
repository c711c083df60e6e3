import type { Point } from "../../../core/model/primitives";
import { keepAbove, keepBelow, traceLine, traceOutline } from "../curves";
import { defineLines } from "./features";
import type { Anatomy, BodyPart, HandShape } from "./types";

const ARMPIT_HEIGHT = 132;
const SLEEVE_HEM_HEIGHT = 125;
const CROTCH_HEIGHT = 81;
const SHORTS_HEM_HEIGHT = 70;

const ARM_FRONT = `0,144.6 3.6,143 5.2,138.5 5,132 4.5,128 4.6,121 3.8,114 3.5,110 3.9,104
  3.2,95 2.3,87.5`;
const ARM_BACK = `-2.3,87.5 -3.2,97 -3.9,105 -3.9,110 -4,115 -4.9,124 -5.2,132 -5.4,138 -3.8,143`;

const HANDS: Readonly<Record<HandShape, { outline: string; lines: readonly string[] }>> = {
  relaxed: {
    outline: `2.5,84 4.3,80.8 5.3,77 5.7,74.4 4.5,74.3 3.3,77.2 3.1,73.5 2.5,69.2 1,67.4 -0.8,67.8
      -2.6,70.4 -3.4,75.5 -3.1,80.5 -2.3,84`,
    lines: ["1.4,74.5 1.3,71.5 1,68.2", "-0.2,74.5 -0.2,71.5 -0.4,68.3", "-1.8,74.6 -1.7,70"],
  },
  flat: {
    outline: `2.3,84 2.5,80.5 1.7,75.5 1.1,70 0,67.3 -1.1,70 -1.7,75.5 -2.4,80.5 -2.3,84`,
    lines: ["0.9,81 0.6,77 -0.2,74.6 -1.2,75.6"],
  },
  fist: {
    outline: `2.5,84 4.1,81 4.3,77.6 2.8,75 -0.6,74.4 -3.3,76 -3.4,80.5 -2.3,84`,
    lines: ["1.4,80.6 1.8,78.2 3.6,77.2", "0.2,77.4 0.4,75", "-1.5,77.6 -1.5,75.3"],
  },
};

/** `widthScale` scales the arm's x; a negative value also puts the thumb on the other side. */
export function defineArms(widthScale: number): Anatomy["arms"] {
  const scaleWidth = ({ x, y }: Point) => ({ x: x * widthScale, y });
  function defineArm(handShape: HandShape): BodyPart {
    const hand = HANDS[handShape];
    const outline = traceOutline(`${ARM_FRONT} ${hand.outline} ${ARM_BACK}`).map(scaleWidth);
    const fingerLines = hand.lines.map((line) => ({ points: traceLine(line).map(scaleWidth) }));
    return {
      outline,
      contour: outline.filter(({ y }) => y < ARMPIT_HEIGHT),
      features: [{ material: "skin", points: outline }, ...fingerLines],
      shirtFeatures: [
        { material: "skin", points: keepBelow(outline, ARMPIT_HEIGHT) },
        ...fingerLines,
        { material: "shirt", points: keepAbove(outline, SLEEVE_HEM_HEIGHT) },
      ],
      landmarks: { elbow: [0, 110], wrist: [0, 85] },
    };
  }
  return { relaxed: defineArm("relaxed"), flat: defineArm("flat"), fist: defineArm("fist") };
}

/** `outline` starts at the top of the thigh. */
export function defineLeg(
  outline: readonly Point[],
  lines: readonly string[],
  landmarks: BodyPart["landmarks"],
): BodyPart {
  return {
    outline,
    contour: outline.filter(({ y }) => y < CROTCH_HEIGHT),
    features: [
      { material: "skin", points: keepBelow(outline, SHORTS_HEM_HEIGHT + 1) },
      ...defineLines(...lines),
      { material: "shorts", points: keepAbove(outline, SHORTS_HEM_HEIGHT) },
    ],
    landmarks,
  };
}
