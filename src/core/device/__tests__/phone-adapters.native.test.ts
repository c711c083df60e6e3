import * as fs from "@dr.pogodin/react-native-fs";
import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { Platform } from "react-native";
import { launchImageLibrary } from "react-native-image-picker";
import Share from "react-native-share";
import { unzipWithPassword, zipWithPassword } from "react-native-zip-archive";
import { appLock } from "../app-lock/app-lock.native";
import { archiver } from "../archive/archiver.native";
import { WrongPasswordError } from "../archive/types";
import { gallery } from "../gallery/gallery.native";
import { sharing } from "../share/sharing.native";

const mockBiometrics = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };

jest.mock("@dr.pogodin/react-native-fs", () => ({
  ...require("../../../../test/stand-ins/react-native-fs"),
  copyFile: jest.fn(),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-zip-archive", () => ({
  ErrorCodes: { WRONG_PASSWORD: "ERR_WRONG_PASSWORD" },
  NO_COMPRESSION: 0,
  unzipWithPassword: jest.fn(),
  zipWithPassword: jest.fn(),
}));
jest.mock("react-native-biometrics", () =>
  jest.fn(() => ({
    isSensorAvailable: () => mockBiometrics.isSensorAvailable(),
    simplePrompt: () => mockBiometrics.simplePrompt(),
  })),
);

describe("the gallery", () => {
  test.each([
    [{ assets: [{ uri: "file:///tmp/picked.jpg" }] }, "file:///tmp/picked.jpg"],
    [{ didCancel: true }, undefined],
  ])("turns %j into %s", async (response, expectedUri) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await gallery.pickMedia("photo")).toBe(expectedUri);
  });

  test("rejects when the picker resolves with an error code", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: "others" });
    await expect(gallery.pickMedia("video")).rejects.toThrow("could not open this video");
  });
});

describe("sharing", () => {
  const files = [{ cachePath: "exports/1/Test A.pdf", mimeType: "application/pdf" }];

  test("passes one file as a single percent-encoded URL", async () => {
    Share.open.mockResolvedValue({ success: true });
    await sharing.shareFiles(files);
    expect(Share.open.mock.lastCall[0].url).toBe("file:///caches/aplomb/exports/1/Test%20A.pdf");
  });

  test("passes several files as a list", async () => {
    Share.open.mockResolvedValue({ success: true });
    await sharing.shareFiles([...files, ...files]);
    expect(Share.open.mock.lastCall[0].urls).toHaveLength(2);
  });

  test("reports a dismissed share sheet", async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await sharing.shareFiles(files)).toBe(false);
  });

  test("reports a cancelled save", async () => {
    Share.open.mockRejectedValue({ code: "CANCELLED" });
    Directory.pickDirectoryAsync.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    expect(await sharing.saveFiles(files)).toBe(false);
  });

  test("saves into a new document of the chosen directory on Android", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "android");
    Directory.pickDirectoryAsync.mockResolvedValue({
      createFile: (name) => ({ uri: `content://documents/${encodeURIComponent(name)}` }),
    });
    await sharing.saveFiles(files).finally(() => platform.restore());
    expect(fs.copyFile).toHaveBeenCalledWith(
      "/caches/aplomb/exports/1/Test A.pdf",
      "content://documents/Test%20A.pdf",
    );
  });
});

describe("the archiver", () => {
  test("asks for AES-256", async () => {
    await archiver.createArchive({
      directory: "backup/1",
      archivePath: "exports/1/b.zip",
      password: "secret",
    });
    expect(zipWithPassword).toHaveBeenCalledWith(
      "/caches/aplomb/backup/1",
      "/caches/aplomb/exports/1/b.zip",
      "secret",
      { encryptionMethod: "AES-256", compressionLevel: 0 },
    );
  });

  test("recognises a wrong password", async () => {
    unzipWithPassword.mockRejectedValue({ code: "ERR_WRONG_PASSWORD" });
    await expect(archiver.extractArchive("file:///b.zip", "restore/1", "x")).rejects.toBeInstanceOf(
      WrongPasswordError,
    );
  });

  test("returns nothing when the picker is cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await archiver.pickArchive()).toBeUndefined();
  });
});

describe("the app lock", () => {
  test.each([
    [true, "verified"],
    [false, "refused"],
  ])("turns success %s into %s", async (success, expectedOutcome) => {
    mockBiometrics.isSensorAvailable.mockResolvedValue({ available: true });
    mockBiometrics.simplePrompt.mockResolvedValue({ success });
    expect(await appLock.authenticate("Unlock")).toBe(expectedOutcome);
  });

  test.each([
    ["BIOMETRIC_ERROR_NONE_ENROLLED", "notEnrolled"],
    ['Error Domain=com.apple.LocalAuthentication Code=-5 "Passcode not set."', "notEnrolled"],
    ["BIOMETRIC_ERROR_HW_UNAVAILABLE", "refused"],
  ])("turns the sensor error %s into %s", async (error, expectedOutcome) => {
    mockBiometrics.isSensorAvailable.mockResolvedValue({ available: false, error });
    mockBiometrics.simplePrompt.mockRejectedValue(new Error(error));
    expect(await appLock.authenticate("Unlock")).toBe(expectedOutcome);
  });
});
