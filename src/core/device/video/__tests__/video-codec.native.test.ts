/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import sharp from "sharp";
import { videoEncoder } from "../../../../../modules/video-encoder/video-encoder.native";
import { videoCodec } from "../video-codec.native";

// Skia is real, on CanvasKit. The other native modules follow their libraries' sources.

/** File contents by absolute path. */
const mockDisk = new Map();
let mockPlayer;

jest.mock("@dr.pogodin/react-native-fs", () => {
  const listPaths = (root) => [...mockDisk.keys()].filter((path) => path.startsWith(root));
  return {
    DocumentDirectoryPath: "/documents",
    CachesDirectoryPath: "/caches",
    mkdir: async () => undefined,
    exists: async (path) => listPaths(path).length > 0,
    unlink: async (root) => listPaths(root).forEach((path) => mockDisk.delete(path)),
    writeFile: async (path, text, encoding) => mockDisk.set(path, Buffer.from(text, encoding)),
    copyFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)),
    moveFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)).delete(from),
  };
});
jest.mock("@shopify/react-native-skia", () => {
  const Skia = require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(
    global.CanvasKit,
  );
  Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(mockDisk.get(uri.replace("file://", "")));
  const fontPath = "node_modules/@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf";
  return {
    ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
    Skia,
    loadData: async (_asset, create) =>
      create(Skia.Data.fromBytes(require("node:fs").readFileSync(fontPath))),
  };
});
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-video", () => ({
  createVideoPlayer(uri) {
    setTimeout(() => mockPlayer.emitLoadEvents({ uri }));
    return mockPlayer;
  },
}));
jest.mock("expo-image-manipulator", () => {
  const createImage = ({ bytes, width, height }) => ({
    release() {},
    async saveAsync() {
      mockDisk.set("/caches/saved.jpg", bytes);
      return { uri: "file:///caches/saved.jpg", width, height };
    },
  });
  const manipulate = (thumbnail) => ({
    release() {},
    renderAsync: async () => createImage(thumbnail),
  });
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } };
});
jest.mock("../../../../../modules/video-encoder/video-encoder.native", () => ({
  videoEncoder: { encode: jest.fn(), cancel: jest.fn() },
}));

const SIDEWAYS_TRACK = {
  size: { width: 160, height: 90 },
  frameRate: 10,
  isSupported: true,
  mimeType: "video/avc",
};
const UPRIGHT_SIZE = { width: 90, height: 160 };

/** Opens one second of white frames. */
async function openVideo({ tracks = [SIDEWAYS_TRACK], loadError, readableSeconds = 1 } = {}) {
  const bytes = await sharp({ create: { ...UPRIGHT_SIZE, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
  const listeners = new Map();
  mockPlayer = {
    liveThumbnailCount: 0,
    release: jest.fn(),
    addListener: (name, listener) => listeners.set(name, listener),
    removeAllListeners: (name) => listeners.delete(name),
    emitLoadEvents(videoSource) {
      listeners.get("sourceLoad")({ videoSource: null, duration: null, availableVideoTracks: [] });
      if (loadError) listeners.get("statusChange")({ status: "error", error: loadError });
      else listeners.get("sourceLoad")({ videoSource, duration: 1, availableVideoTracks: tracks });
    },
    generateThumbnailsAsync: jest.fn(async (times) => {
      if (times.some((time) => time >= readableSeconds)) {
        throw new Error("Failed to generate thumbnail");
      }
      mockPlayer.liveThumbnailCount += times.length;
      const release = () => mockPlayer.liveThumbnailCount--;
      return times.map((time) => ({
        ...UPRIGHT_SIZE,
        bytes,
        actualTime: Math.floor(time * 10) / 10,
        release,
      }));
    }),
  };
  return videoCodec.open("file:///documents/clip.mp4");
}

async function readTimes(file, timesMs) {
  const decodedTimesMs = [];
  await file.readFrames(timesMs, async ({ timeMs }) => void decodedTimesMs.push(timeMs));
  return decodedTimesMs;
}

function encodeVideo(file, overrides = {}) {
  return file.encode({
    timesMs: [0, 100, 400],
    outputSize: { width: 180, height: 360 },
    scale: 2,
    getShapes: () => [],
    outputPath: "result.mp4",
    onProgress() {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

beforeEach(() => {
  mockDisk.clear();
  videoEncoder.encode.mockReset();
});

test("reports the upright size of a sideways video", async () => {
  expect(await openVideo()).toMatchObject({ ...UPRIGHT_SIZE, durationMs: 1000 });
});

test("frames carry the decoder's timestamps", async () => {
  expect(await readTimes(await openVideo(), [0, 250, 900])).toEqual([0, 200, 900]);
});

test("releases every decoded frame", async () => {
  const file = await openVideo();
  await readTimes(file, file.frameTimesMs);
  expect(mockPlayer.liveThumbnailCount).toBe(0);
});

test("keeps every readable frame of a batch that fails", async () => {
  const file = await openVideo({ readableSeconds: 0.3 });
  expect(await readTimes(file, file.frameTimesMs)).toEqual([0, 100, 200]);
});

test("a still reuses the frame that was analysed", async () => {
  const file = await openVideo();
  await readTimes(file, [250]);
  mockPlayer.generateThumbnailsAsync.mockClear();
  await file.extractStill(200);
  expect(mockPlayer.generateThumbnailsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ tracks: [] }, "has no picture"],
  [{ tracks: [{ ...SIDEWAYS_TRACK, isSupported: false, mimeType: "video/hevc" }] }, "HEVC"],
  [{ loadError: { message: "Source error" } }, "is not a video"],
])("refuses %j and releases the player", async (options, message) => {
  await expect(openVideo(options)).rejects.toThrow(message);
  expect(mockPlayer.release).toHaveBeenCalled();
});

test.each([
  { kind: "rect", x: 30, y: 70, w: 30, h: 20 },
  { kind: "circle", center: { x: 45, y: 80 }, radius: 10 },
  {
    kind: "polyline",
    points: [
      { x: 30, y: 80 },
      { x: 80, y: 80 },
    ],
    width: 8,
    dashLength: 20,
  },
  {
    kind: "text",
    text: "I",
    position: { x: 45, y: 95 },
    anchor: "middle",
    font: "display",
    fontSize: 50,
  },
])("paints a scaled $kind into the frames that are encoded", async (shape) => {
  let jpeg;
  videoEncoder.encode.mockImplementation(async ([{ path }]) => (jpeg = mockDisk.get(path)));
  await encodeVideo(await openVideo(), { getShapes: () => [{ ...shape, color: "#000000" }] });
  const pixels = await sharp(jpeg).greyscale().raw().toBuffer();
  expect(pixels[160 * 180 + 90]).toBeLessThan(20);
  expect(pixels[300 * 180 + 170]).toBeGreaterThan(235);
});

test("hands the encoder each frame's real duration", async () => {
  await encodeVideo(await openVideo());
  const [frames, outputPath] = videoEncoder.encode.mock.calls[0];
  expect(frames.map(({ durationMs }) => durationMs)).toEqual([100, 300, 300]);
  expect(outputPath).toBe("/documents/aplomb/result.mp4");
});

test("cancelling stops the encoder", async () => {
  const controller = new AbortController();
  videoEncoder.encode.mockImplementation(
    () =>
      new Promise((_resolve, reject) => {
        videoEncoder.cancel.mockImplementation(async () => reject(new Error("cancelled")));
        controller.abort();
      }),
  );
  await expect(encodeVideo(await openVideo(), { signal: controller.signal })).rejects.toThrow(
    "cancelled",
  );
});

test("no frame stays on the disk once the video is closed", async () => {
  const file = await openVideo();
  await encodeVideo(file);
  file.close();
  await new Promise((resolve) => setTimeout(resolve));
  expect([...mockDisk.keys()]).toEqual([]);
});

test("the screen may lock again after a failed read", async () => {
  const file = await openVideo();
  await expect(file.readFrames([0], () => Promise.reject(new Error("failed")))).rejects.toThrow();
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
