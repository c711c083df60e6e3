import type { PixelSource } from "../../src/core/vision/pixels";

/** BlazePose's two stages: `detector` finds people, and `landmarks` reads one person's crop. */
export type ModelName = "detector" | "landmarks";

/** Runs a model on float32 RGB `input`, which it may consume, and returns its outputs in order. */
export type ModelRunner = (
  model: ModelName,
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array[]>;

/** One picture, and the models that read it. */
export interface ModelContext {
  readonly runModel: ModelRunner;
  readonly source: PixelSource;
}

export const applySigmoid = (logit: number) => 1 / (1 + Math.exp(-logit));
