import { createMemorySource } from "../../../dev/tools/memory-pixels";
import { createPipeline } from "../pipeline";

const EMPTY_DETECTOR_OUTPUTS = [new Float32Array(2254 * 12), new Float32Array(2254).fill(-9)];

function setUpPipeline() {
  const source = {
    ...createMemorySource({ width: 4, height: 4, data: new Uint8Array(64) }),
    close: jest.fn(),
  };
  const runModel = jest.fn(async () => EMPTY_DETECTOR_OUTPUTS);
  const loadRunner = jest.fn(async () => runModel);
  const detector = createPipeline({ loadRunner, openPixels: async () => source });
  return { detector, source, runModel, loadRunner };
}

test("loads nothing until it is used", () => {
  expect(setUpPipeline().loadRunner).not.toHaveBeenCalled();
});

test("loads the models once", async () => {
  const { detector, loadRunner } = setUpPipeline();
  await Promise.all([detector.prepare(), detector.detect("photo.jpg")]);
  expect(loadRunner).toHaveBeenCalledTimes(1);
});

test("loads again after a failed load", async () => {
  const { detector, loadRunner } = setUpPipeline();
  loadRunner.mockRejectedValueOnce(new Error("Out of memory"));
  await expect(detector.prepare()).rejects.toThrow("Out of memory");
  await expect(detector.detect("photo.jpg")).resolves.toMatchObject({ landmarks: [] });
});

test("runs no further model once its signal aborts", async () => {
  const { detector, runModel } = setUpPipeline();
  const controller = new AbortController();
  runModel.mockImplementationOnce(async () => {
    controller.abort();
    return EMPTY_DETECTOR_OUTPUTS;
  });
  await expect(detector.detect("photo.jpg", controller.signal)).rejects.toThrow("cancelled");
  expect(runModel).toHaveBeenCalledTimes(1);
});

test("closes a picture that it opened, even after a failure", async () => {
  const { detector, runModel, source } = setUpPipeline();
  runModel.mockRejectedValueOnce(new Error("Inference failed"));
  await expect(detector.detect("photo.jpg")).rejects.toThrow("Inference failed");
  expect(source.close).toHaveBeenCalledTimes(1);
});

test("leaves the caller's pixels open", async () => {
  const { detector, source } = setUpPipeline();
  await detector.detect(source);
  expect(source.close).not.toHaveBeenCalled();
});

test.each([
  { score: 0.9, personCount: 1 },
  { score: 0.6, personCount: 0 },
])(
  "passes that disagree on a candidate scored $score give a personCount of $personCount",
  async ({ score, personCount }) => {
    const { detector, runModel } = setUpPipeline();
    const [boxes, logits] = EMPTY_DETECTOR_OUTPUTS.map((output) => output.slice());
    boxes.set([0, 0, 45, 45, 0, 60, 0, -20]);
    logits[0] = Math.log(score / (1 - score));
    // Every joint is in the crop's corner, so a mirrored pass puts it in the opposite one.
    const points = new Float32Array(195);
    points.set([128, 128, 0, 0, 0, 128, 26], 33 * 5);
    const landmarkOutputs = [
      points,
      Float32Array.of(1),
      new Float32Array(256 * 256),
      new Float32Array(64 * 64 * 39).fill(-9),
    ];
    runModel
      .mockImplementation(async (model) =>
        model === "detector" ? EMPTY_DETECTOR_OUTPUTS : landmarkOutputs,
      )
      .mockResolvedValueOnce([boxes, logits]);
    expect(await detector.detect("photo.jpg")).toMatchObject({ personCount });
  },
);
