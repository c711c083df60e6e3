/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { act, render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import Svg, { Image } from "react-native-svg";
import sharp from "sharp";
import { DrawingCapture } from "../drawing-capture";

jest.mock("@shopify/react-native-skia", () => require("../../../../../test/stand-ins/skia"));

const IMAGE = { kind: "image", uri: "data:image/jpeg;base64,AAAA", x: 0, y: 0, w: 10, h: 10 };
const DRAWING = { width: 100, height: 150, elements: [IMAGE, IMAGE] };

/** `pngBase64` is what the native `toDataURL` calls back with. */
function mountCapture(pngBase64) {
  const request = { id: "capture", drawing: DRAWING, resolve: jest.fn(), reject: jest.fn() };
  render(<DrawingCapture request={request} />);
  screen.UNSAFE_getByType(Svg).instance.toDataURL = (callback) => callback(pngBase64);
  return request;
}

async function loadImages(imageCount) {
  for (const image of screen.UNSAFE_getAllByType(Image).slice(0, imageCount)) {
    act(() => image.props.onLoad());
  }
  await jest.advanceTimersByTimeAsync(100);
}

let pngBase64;
beforeAll(async () => {
  const create = { width: 20, height: 30, channels: 4, background: "white" };
  pngBase64 = (await sharp({ create }).png().toBuffer()).toString("base64");
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the view is laid out 1600 physical pixels wide", () => {
  mountCapture(pngBase64);
  expect(screen.UNSAFE_getByType(Svg).props.width * PixelRatio.get()).toBe(1600);
});

test("equal images get distinct URIs, so that each emits onLoad on Android", () => {
  mountCapture(pngBase64);
  const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.href.uri);
  expect(new Set([IMAGE.uri, ...uris]).size).toBe(3);
});

test("nothing is captured while an image is loading", async () => {
  const request = mountCapture(pngBase64);
  await loadImages(1);
  expect(request.resolve).not.toHaveBeenCalled();
});

test("the captured PNG is re-encoded as a JPEG", async () => {
  const request = mountCapture(pngBase64);
  await loadImages(2);
  const metadata = await sharp(Buffer.from(request.resolve.mock.calls[0][0])).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 20, height: 30 });
});

test("a callback without data, as iOS gives after a failed draw, rejects the request", async () => {
  const request = mountCapture(undefined);
  await loadImages(2);
  expect(request.reject).toHaveBeenCalledTimes(1);
});
