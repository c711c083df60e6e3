import type { PhotoView, Point } from "../../model/primitives";

/**
 * Where a marker sits on a standing adult who is 170 cm tall: centimetres from the floor below the
 * ankles, in the body frame. Every "cm" in this directory is relative to that figure.
 */
export interface MarkerSite extends Point {
  readonly key: string;
  /** The skin's outward unit normal as the camera sees it. Absent where skin faces the camera. */
  readonly normal?: Point;
  /** Sites of one chain lie in the same order on everyone. */
  readonly chain?: string;
}

/** `x` and `normal` are those of the subject's right side. */
function definePair(name: string, x: number, y: number, normal?: Point): MarkerSite[] {
  return [
    { key: `${name}_L`, x: -x, y, normal: normal && { x: -normal.x, y: normal.y } },
    { key: `${name}_R`, x, y, normal },
  ];
}

const SHOULDER_NORMAL = { x: 0.7, y: 0.7 };

const SIDE_SITES: readonly MarkerSite[] = [
  { key: "tragus", x: 10, y: 157 },
  { key: "C7", x: 0, y: 146, normal: { x: -0.87, y: 0.5 }, chain: "spine" },
  { key: "acromion", x: 6, y: 140, normal: { x: 0.15, y: 0.8 } },
  { key: "thoracic_apex", x: -7, y: 130, normal: { x: -1, y: 0 }, chain: "spine" },
  { key: "T12", x: -5, y: 114, normal: { x: -0.98, y: -0.2 }, chain: "spine" },
  { key: "lumbar_apex", x: -3, y: 106, normal: { x: -1, y: 0 }, chain: "spine" },
  { key: "psis", x: -4, y: 99, normal: { x: -0.9, y: 0.44 }, chain: "spine" },
  { key: "asis", x: 15, y: 96, normal: { x: 0.9, y: 0 } },
  { key: "trochanter", x: 3, y: 87 },
  { key: "knee", x: 2, y: 46 },
  { key: "malleolus", x: -1, y: 3 },
];

/** Each view's sites, from head to foot. */
export const MARKER_SITES: Readonly<Record<PhotoView, readonly MarkerSite[]>> = {
  front: [
    ...definePair("tragus", 8, 156, { x: 1, y: 0 }),
    ...definePair("acromion", 19, 138, SHOULDER_NORMAL),
    { key: "sternal_notch", x: 0, y: 138 },
    { key: "navel", x: 0, y: 102 },
    ...definePair("asis", 12, 94),
    ...definePair("knee", 9, 47),
    ...definePair("ankle", 9, 6),
  ],
  back: [
    { key: "C7", x: 0, y: 147 },
    ...definePair("acromion", 19, 140, SHOULDER_NORMAL),
    ...definePair("scapula", 10, 126),
    ...definePair("psis", 5, 100),
    ...definePair("calf", 10, 27),
    ...[...definePair("achilles", 10, 7), ...definePair("heel", 10, 1)].map((site) => ({
      ...site,
      chain: site.x < 0 ? "left foot" : "right foot",
    })),
  ],
  left: SIDE_SITES,
  right: SIDE_SITES,
  bend: definePair("acromion", 20, 140, { x: 0.85, y: 0.53 }),
  custom: [],
};

/** True for the sites from the hips to the base of the neck, which move with the trunk. */
export function isOnTrunk({ y }: MarkerSite): boolean {
  return y > 80 && y < 150;
}
