import landmarksAsset from "@mediapipe/pose/pose_landmark_full.tflite";
import detectorAsset from "@mediapipe/pose/pose_solution_packed_assets.data";
import { Asset } from "expo-asset";
import { loadTensorflowModel, type TfliteModel } from "react-native-fast-tflite";
import { createLocks } from "../../src/core/device/locks/locks.native";
import type { ModelRunner } from "./model-runner";

async function loadModel(assetId: number): Promise<TfliteModel> {
  // fast-tflite cannot open an Android release build's resources, so it gets a file copy.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Model asset ${assetId} has no localUri.`);
  return loadTensorflowModel({ url: localUri }, []);
}

async function runInference(model: TfliteModel, input: Float32Array<ArrayBuffer>) {
  // fast-tflite ignores an input of the wrong size, and would run on the previous picture.
  const expectedLength = model.inputs[0]?.shape.reduce((product, size) => product * size, 1);
  if (input.length !== expectedLength) {
    throw new RangeError(`input has ${input.length} values; the model takes ${expectedLength}.`);
  }
  // The next run overwrites the output buffers.
  return (await model.run([input.buffer])).map((buffer) => new Float32Array(buffer.slice(0)));
}

export async function loadTfliteRunner(): Promise<ModelRunner> {
  const [detector, landmarks] = await Promise.all([
    loadModel(detectorAsset),
    loadModel(landmarksAsset),
  ]);
  const models = { detector, landmarks };

  // An interpreter holds one set of tensors, so runs must not overlap.
  const locks = createLocks();
  return (name, input) => locks.runExclusively(() => runInference(models[name], input));
}
