import type { Scene } from "../../../components/figure/scene";

interface GuidePicture {
  readonly caption: string;
  readonly scene: Scene;
}

export interface SetupStep {
  /** Of each picture. Portrait pictures share a row; landscape ones take a row each. */
  readonly aspectRatio: number;
  readonly pictures: readonly GuidePicture[];
  readonly instructions: readonly string[];
}

const CAMERA_DISTANCE_CM = 300;

function createCameraScene(height: number): Scene {
  return {
    pose: { form: "side" },
    props: [
      { kind: "wall", x: -52 },
      { kind: "camera", x: CAMERA_DISTANCE_CM, height },
    ],
  };
}

const HIP_HEIGHT_SCENE = createCameraScene(91);
// The room is seen from the side, so a subject who is side-on to the camera faces the viewer.
const SHOULDER_HEIGHT_SCENE: Scene = { ...createCameraScene(143), pose: { form: "front" } };

export const ROOM_STEP: SetupStep = {
  aspectRatio: 1.2,
  pictures: [
    {
      caption: "A plain wall and a mark on the floor",
      scene: {
        pose: { form: "front" },
        props: [
          { kind: "panel", fromX: -70, toX: 70 },
          { kind: "strip", fromX: -26, toX: 26 },
        ],
      },
    },
  ],
  instructions: [
    "Find a plain wall with a hard, level floor and a little over 3 m of space in front.",
    "Light the person evenly from the front. Avoid a window behind them.",
    "Mark the standing spot and the camera's spot with tape, so that next time matches.",
  ],
};

export const CAMERA_STEP: SetupStep = {
  aspectRatio: 2,
  pictures: [
    { caption: "Front and back views: hip height", scene: HIP_HEIGHT_SCENE },
    { caption: "Side views: shoulder height", scene: SHOULDER_HEIGHT_SCENE },
  ],
  instructions: [
    "Stand the phone upright, 3 m away, on a tripod or a shelf.",
    "Keep it level, with the head and the feet in the picture.",
    "On your own? Set the timer and walk to your mark.",
  ],
};

export const CLOTHING_STEP: SetupStep = {
  aspectRatio: 0.58,
  pictures: [
    { caption: "A shirt hides landmarks", scene: { pose: { form: "back" } } },
    { caption: "Better: the spine shows", scene: { pose: { form: "back" }, hasShirt: false } },
  ],
  instructions: [
    "Wear close-fitting shorts or underwear, and a sports top if you like.",
    "Take off shoes and socks.",
    "Tie long hair up, clear of the ears and the neck.",
  ],
};

export const STANCE_STEP: SetupStep = {
  aspectRatio: 0.58,
  pictures: [
    { caption: "Feet hip-width apart", scene: { pose: { form: "front" }, hasShirt: false } },
    {
      caption: "Eyes straight ahead",
      scene: { pose: { form: "side" }, hasShirt: false, arrows: ["17,165 36,165"] },
    },
  ],
  instructions: [
    "March a few steps on the spot, then stop with the kneecaps pointing forward.",
    "Let the arms hang and stand as you usually do. Do not straighten up for the photo.",
    "Make a quarter turn to your left after each photo: front, right side, back, left side.",
    "If an arm hides the hip in a side view, bend the elbows and keep the shoulders still.",
  ],
};
