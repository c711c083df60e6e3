import { loadTensorflowModel } from "react-native-fast-tflite";
import { loadTfliteRunner } from "../tflite-runner.native";

jest.mock("@mediapipe/pose/pose_solution_packed_assets.data", () => 1);
jest.mock("@mediapipe/pose/pose_landmark_full.tflite", () => 2);
jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (id) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/asset-${id}` }),
    }),
  },
}));

/** Doubles its input. Like HybridTfliteModel, it copies the input at once and reuses its output. */
function createModel() {
  const [input, output] = [new Float32Array(3), new Float32Array(3)];
  return {
    inputs: [{ name: "input_1", dataType: "float32", shape: [1, 1, 1, 3] }],
    async run([buffer]) {
      input.set(new Float32Array(buffer));
      await new Promise((resolve) => setTimeout(resolve));
      if (input.includes(NaN)) throw new Error("TFLite: Failed to run TFLite Model!");
      output.set(input.map((value) => 2 * value));
      return [output.buffer];
    },
  };
}

beforeEach(() => loadTensorflowModel.mockReset().mockImplementation(async () => createModel()));

test("loads both models from file copies, without delegates", async () => {
  await loadTfliteRunner();
  expect(loadTensorflowModel.mock.calls).toEqual([
    [{ url: "file:///cache/asset-1" }, []],
    [{ url: "file:///cache/asset-2" }, []],
  ]);
});

test("gives each of two concurrent runs its own result", async () => {
  const runModel = await loadTfliteRunner();
  const results = await Promise.all([
    runModel("landmarks", Float32Array.of(1, 2, 3)),
    runModel("landmarks", Float32Array.of(4, 5, 6)),
  ]);
  expect(results.map(([output]) => [...output])).toEqual([
    [2, 4, 6],
    [8, 10, 12],
  ]);
});

test("rejects an input of the wrong length", async () => {
  const runModel = await loadTfliteRunner();
  await expect(runModel("detector", Float32Array.of(1))).rejects.toThrow("the model takes 3");
});

test("runs again after a failed run", async () => {
  const runModel = await loadTfliteRunner();
  await expect(runModel("detector", Float32Array.of(NaN, 0, 0))).rejects.toThrow("Failed to run");
  expect(await runModel("detector", Float32Array.of(1, 1, 1))).toEqual([Float32Array.of(2, 2, 2)]);
});
