/** One pixel is one centimetre, and the subject stands in the middle of the picture. */
export const IMAGE_SIZE = { width: 256, height: 256 };

/** The left joints of a 170 cm adult who faces the camera, as [x from the midline, y]. */
const FRONT_JOINTS = {
  eye: [3, 54],
  eye_outer: [4, 54],
  ear: [6, 56],
  mouth: [2, 62],
  shoulder: [17, 78],
  elbow: [17, 105],
  wrist: [17, 130],
  hip: [17, 127.5],
  knee: [17, 168.5],
  ankle: [17, 206.5],
  heel: [17, 210],
  toe: [17, 218],
};

/** The same adult facing the image's right. */
const SIDE_JOINTS = {
  eye: [5, 54],
  eye_outer: [4, 54],
  ear: [0, 56],
  mouth: [6, 62],
  shoulder: [0, 78],
  elbow: [0, 105],
  wrist: [0, 130],
  hip: [0, 127.5],
  knee: [0, 168.5],
  ankle: [0, 206.5],
  heel: [-3, 212],
  toe: [16, 212],
};

/** `getDepthPx` returns how far inside the body a point is. */
export function createMask(getDepthPx) {
  const logits = new Float32Array(256 * 256).map((_, index) =>
    getDepthPx({ x: (index % 256) + 0.5, y: (index >> 8) + 0.5 }),
  );
  return {
    crop: { center: { x: 128, y: 128 }, sidePx: 256, rotationDeg: 0 },
    resolution: 256,
    logits,
  };
}

const EMPTY_MASK = createMask(() => -1);

function createJoint(key, [x, y], depth = 0) {
  return { key, x: 128 + x, y, depth, presence: 1, visibility: 1 };
}

/** `view` is "front" or "right". Without a `bodyMask`, every landmark rests on the joints. */
export function createDetection(view, { joints = {}, bodyMask = EMPTY_MASK } = {}) {
  const isFront = view === "front";
  const pairs = Object.entries({ ...(isFront ? FRONT_JOINTS : SIDE_JOINTS), ...joints }).flatMap(
    ([name, [x, y]]) => [
      createJoint(`${name}_L`, [x, y], isFront ? 0 : 60),
      createJoint(`${name}_R`, [isFront ? -x : x, y], isFront ? 0 : -60),
    ],
  );
  const landmarks = [createJoint("nose", [isFront ? 0 : 8, 58]), ...pairs];
  return {
    landmarks,
    bodyMask,
    confidence: 1,
    faceRects: [],
    personCount: 1,
    imageSize: IMAGE_SIZE,
  };
}

export function mapJoints(detection, getChanges) {
  return {
    ...detection,
    landmarks: detection.landmarks.map((joint) => ({ ...joint, ...getChanges(joint) })),
  };
}
