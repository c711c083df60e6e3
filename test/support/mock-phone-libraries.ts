// Replaces only the libraries with native code, so that the phone entry runs in Jest.

jest.mock("@dr.pogodin/react-native-fs", () => require("../stand-ins/react-native-fs"));
jest.mock("@react-native-async-storage/async-storage", () => {
  const store = require("../stand-ins/memory-device").createMemoryKeyValueStore();
  return { createAsyncStorage: () => store };
});
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));
jest.mock("react-native-biometrics", () => {
  const biometrics = {
    isSensorAvailable: async () => ({ available: true }),
    simplePrompt: jest.fn(),
  };
  return jest.fn(() => biometrics);
});
jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));
jest.mock("react-native-vision-camera", () => {
  const photoOutput = { capturePhotoToFile: jest.fn() };
  return {
    Camera: jest.fn(() => null),
    useCameraDevice: (position) => ({ position }),
    usePhotoOutput: () => photoOutput,
    useVideoOutput: () => ({}),
  };
});
jest.mock("expo-sensors", () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));
jest.mock("expo-image-manipulator", () => {
  const fs = require("../stand-ins/react-native-fs");
  function manipulate(uri) {
    let size = { width: 1512, height: 2016 };
    async function saveAsync() {
      // A native call settles in a later task, so React renders in the meantime.
      await new Promise((resolve) => setTimeout(resolve, 10));
      await fs.copyFile(uri.replace("file://", ""), "/caches/manipulated.jpg");
      return { ...size, uri: "file:///caches/manipulated.jpg" };
    }
    return {
      resize: (newSize) => (size = newSize),
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg", PNG: "png" } };
});
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-fast-tflite", () => ({}));
jest.mock("react-native-html-to-pdf", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-zip-archive", () => ({}));
jest.mock("../../modules/video-encoder/video-encoder.native", () => ({}));
jest.mock("@mediapipe/pose/pose_landmark_full.tflite", () => 1);
jest.mock("@mediapipe/pose/pose_solution_packed_assets.data", () => 2);
