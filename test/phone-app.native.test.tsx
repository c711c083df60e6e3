import "./support/mock-phone-libraries";
import { readFileSync } from "node:fs";
import * as fs from "@dr.pogodin/react-native-fs";
import { act, fireEvent, render, screen, configure, waitFor } from "@testing-library/react-native";
import { Accelerometer } from "expo-sensors";
import { AppRegistry, AppState } from "react-native";
import Biometrics from "react-native-biometrics";
import { openSettings, request } from "react-native-permissions";
import { Camera, usePhotoOutput as getPhotoOutput } from "react-native-vision-camera";
import { createDevice } from "../src/core/device/device.native";
import { createMemoryServices, storeSampleSession, storeSubject } from "./support/builders";
import { getSamplePath } from "./support/samples";

configure({ asyncUtilTimeout: 50_000 });

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
require("../index");
const PhoneApp = registerComponent.mock.lastCall[1]();

const services = createMemoryServices(createDevice());
const { storage } = services;
let subject;

beforeEach(async () => {
  await storage.eraseAll();
  await storage.settings.update({ disclaimerAccepted: true });
  subject = await storeSubject(services);
});

const findHeading = (name) => screen.findByRole("heading", { name });

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole("button", { name, disabled: false });
    await act(async () => fireEvent.press(button));
  }
}

async function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

test("the first launch leads through the disclaimer to an empty Home", async () => {
  await storage.eraseAll();
  render(<PhoneApp />);
  await pressButtons("Accept and continue");
  expect(await findHeading("Add your first person")).toBeOnTheScreen();
});

test.each([
  ["Exercises", ["Exercises"]],
  ["Tools", ["Tools"]],
  ["Back up", ["Settings", /^Back up/]],
  ["Edit person", [/Test A/, "Edit person"]],
  ["Results", [/Test A/, /Four-view analysis/]],
])("the app renders %s", async (heading, buttonNames) => {
  await storeSampleSession(services, subject.id);
  render(<PhoneApp />);
  await pressButtons(...buttonNames);
  expect(await findHeading(heading)).toBeOnTheScreen();
});

describe("the camera", () => {
  async function openCamera() {
    render(<PhoneApp />);
    await pressButtons(/Test A/, "New assessment", /^Start/);
    await findHeading("Front view");
  }

  test("opens the system settings when its permission is blocked", async () => {
    request.mockResolvedValueOnce("blocked");
    await openCamera();
    await pressButtons("Open settings");
    expect(openSettings).toHaveBeenCalledWith("application");
  });

  test("is never mirrored", async () => {
    await openCamera();
    await pressButtons("Selfie");
    expect(Camera.mock.lastCall[0]).toMatchObject({
      device: { position: "front" },
      mirrorMode: "off",
    });
  });

  test("stores a photo with its roll and opens the editor", async () => {
    getPhotoOutput().capturePhotoToFile.mockResolvedValue({ filePath: "/temporary/capture.jpg" });
    await openCamera();
    await fs.writeFile("/temporary/capture.jpg", readFileSync(getSamplePath("front")));
    await act(async () => Camera.mock.lastCall[0].onStarted());
    await act(async () =>
      Accelerometer.addListener.mock.lastCall[0]({ x: 0.0349, y: -0.9994, z: 0 }),
    );
    // An async act would batch the whole intake, and the capture screen's effects would not run.
    fireEvent.press(screen.getByRole("button", { name: "Take photo" }));
    await findHeading("Left eye");

    const [summary] = await storage.sessions.listSummaries(subject.id);
    expect((await storage.sessions.get(summary.id)).photos).toMatchObject([{ rollDeg: -2 }]);
    await waitFor(() => expect(fs.bytesByPath.has("/temporary/capture.jpg")).toBe(false));
  });
});

describe("the app lock", () => {
  const { simplePrompt } = new Biometrics();

  beforeEach(() => storage.settings.update({ appLockEnabled: true }));

  test("stays locked until the user is verified", async () => {
    simplePrompt.mockResolvedValue({ success: false });
    render(<PhoneApp />);
    await findHeading("Aplomb is locked");

    simplePrompt.mockResolvedValue({ success: true });
    await pressButtons("Unlock");
    expect(screen.queryByRole("heading", { name: "Aplomb is locked" })).toBeNull();
  });

  test("uncovers the app when it is switched off during the Face ID prompt", async () => {
    simplePrompt.mockResolvedValue({ success: true });
    render(<PhoneApp />);
    await pressButtons("Settings");
    const lockSwitch = await screen.findByRole("switch", { name: /App lock/ });

    await changeAppState("inactive");
    await act(async () => fireEvent.press(lockSwitch));
    expect(screen.UNSAFE_queryByProps({ "aria-modal": true })).toBeNull();
  });

  test("locks again after a minute in the background", async () => {
    simplePrompt.mockResolvedValueOnce({ success: true }).mockResolvedValue({ success: false });
    render(<PhoneApp />);
    await findHeading("People");

    await changeAppState("background");
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
    await changeAppState("active");
    clock.mockRestore();
    expect(await findHeading("Aplomb is locked")).toBeOnTheScreen();
  });
});
