import type { PhotoView } from "../../src/core/model/primitives";
import type { Session, Visit } from "../../src/core/model/session";
import type { StepType } from "../../src/core/model/step";
import type { SubjectDetails } from "../../src/core/storage/subject-repository";
import backTruth from "../../test/fixtures/truth/sample-back-plain.json";
import frontTruth from "../../test/fixtures/truth/sample-front-plain.json";
import leftTruth from "../../test/fixtures/truth/sample-left-plain.json";
import rightTruth from "../../test/fixtures/truth/sample-right-plain.json";
import backUrl from "../samples/sample-back-plain.jpg";
import frontUrl from "../samples/sample-front-plain.jpg";
import leftUrl from "../samples/sample-left-plain.jpg";
import rightUrl from "../samples/sample-right-plain.jpg";
import braceUrl from "./photos/demo-b-back.jpg";
import braceTruth from "./photos/demo-b-back.json";
import kneeUrl from "./photos/demo-c-front.jpg";
import kneeTruth from "./photos/demo-c-front.json";
import type { PhotoRecipe } from "./render-demo-photo";

export interface DemoSession extends Partial<Pick<Session, "status" | "conclusion">> {
  readonly daysAgo: number;
  readonly testType: StepType;
  readonly photos: Partial<Record<PhotoView, PhotoRecipe>>;
  readonly visit?: Partial<Visit>;
}

export interface DemoCase {
  readonly details: SubjectDetails;
  readonly routineExerciseIds: string[];
  /** From oldest to newest. */
  readonly sessions: readonly DemoSession[];
}

/** `headOffsetPx` moves the head towards the image's right edge. */
function defineSidePhoto(url: string, { landmarks }: typeof rightTruth, headOffsetPx: number) {
  const shear = {
    lowerY: landmarks.C7.y,
    upperY: landmarks.tragus.y,
    offsetPx: headOffsetPx,
  };
  return { source: { url, landmarks }, shear };
}

/** A follow-up of the side views, with the head `forwardPx` further forward than in the samples. */
function defineNeckSession(daysAgo: number, forwardPx: number, painScore: number): DemoSession {
  return {
    daysAgo,
    testType: "head_neck_shoulders",
    visit: { painScore, painArea: "Neck" },
    photos: {
      right: defineSidePhoto(rightUrl, rightTruth, forwardPx),
      left: defineSidePhoto(leftUrl, leftTruth, 6 - forwardPx),
    },
  };
}

function extendToFourViews(session: DemoSession, conclusion: string): DemoSession {
  const photos = {
    ...session.photos,
    front: { source: { url: frontUrl, landmarks: frontTruth.landmarks } },
    back: { source: { url: backUrl, landmarks: backTruth.landmarks } },
  };
  return { ...session, testType: "view_analysis", photos, conclusion };
}

/** A back view in which the base of the neck sits `leanPx` further to the right. */
function defineBraceSession(daysAgo: number, tag: string, leanPx: number): DemoSession {
  const { landmarks } = braceTruth;
  const shear = { lowerY: landmarks.psis_L.y, upperY: landmarks.C7.y, offsetPx: leanPx };
  return {
    daysAgo,
    testType: "view_analysis",
    visit: { tags: [tag] },
    photos: { back: { source: { url: braceUrl, landmarks }, shear } },
  };
}

const KNEE_PHOTOS = { front: { source: { url: kneeUrl, landmarks: kneeTruth.landmarks } } };

export const DEMO_CASES: readonly DemoCase[] = [
  {
    details: {
      name: "Demo A",
      sex: "f",
      birthYear: 1988,
      heightCm: 154,
      notes: "Desk work. Forward head posture, followed over six months.",
    },
    routineExerciseIds: ["chin-tuck", "head-lift", "wall-angel"],
    sessions: [
      extendToFourViews(
        defineNeckSession(182, 27, 6),
        "Marked forward head posture. Starts a daily neck routine.",
      ),
      defineNeckSession(168, 21, 5),
      defineNeckSession(140, 24, 5),
      defineNeckSession(91, 11, 3),
      defineNeckSession(63, 7, 2),
      extendToFourViews(
        defineNeckSession(2, -10, 1),
        "The head position is now in the normal range. Keep the routine.",
      ),
    ],
  },
  {
    details: {
      name: "Demo B",
      sex: "f",
      birthYear: 2004,
      heightCm: 177,
      notes: "Measured with the brace off and on at each visit.",
    },
    routineExerciseIds: [],
    sessions: [
      defineBraceSession(126, "brace off", 54),
      defineBraceSession(126, "brace on", 20),
      defineBraceSession(84, "brace off", 57),
      defineBraceSession(84, "brace on", 14),
      defineBraceSession(9, "brace off", 47),
      defineBraceSession(9, "brace on", 12),
    ],
  },
  {
    details: {
      name: "Demo C",
      sex: "m",
      birthYear: 1975,
      heightCm: 183,
      notes: "New this month, with an unfinished four-view analysis.",
    },
    routineExerciseIds: [],
    sessions: [
      { daysAgo: 12, testType: "knee", photos: KNEE_PHOTOS },
      { daysAgo: 1, testType: "view_analysis", photos: KNEE_PHOTOS, status: "draft" },
    ],
  },
];
