import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../../test/support/builders";
import { findLandmark } from "../../../../core/measure/landmarks";
import { ServicesContext } from "../../../../core/services";
import { flushSession, getSession } from "../../../sessions/store/session-store";
import { EditorScreen } from "../editor-screen";

jest.mock("expo-image", () => ({ Image: jest.fn(() => null) }));

const Stack = createNativeStackNavigator();

// A 3000×4000 photo in a 300×400 canvas: one display point is 10 image pixels.
const PHOTO_SIZE = { widthPx: 3000, heightPx: 4000 };
const CANVAS_SIZE = { width: 300, height: 400 };
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

async function renderEditor() {
  const services = createMemoryServices();
  const session = await storeSampleSession(services, (await storeSubject(services)).id, {
    slotIds: ["front"],
    editSession({ photos: [photo] }) {
      Object.assign(photo, PHOTO_SIZE);
      Object.assign(findLandmark(photo.landmarks, "acromion_L"), { x: 2000, y: 1000 });
      Object.assign(findLandmark(photo.landmarks, "acromion_R"), { x: 1000, y: 1000 });
    },
  });
  render(
    <ServicesContext value={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Editor">
            {() => <EditorScreen sessionId={session.id} photoId={session.photos[0].id} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await screen.findByText("Front view", {}, { timeout: 30_000 });
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(GestureHandlerRootView), "layout", {
      nativeEvent: { layout: CANVAS_SIZE },
    }),
  );
  return session.id;
}

/** Emits the event that the native gesture handler sends for one finger. */
function emitTouch(type, x, y) {
  const { handlerTag } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  const event = {
    handlerTag,
    eventType: TOUCH_EVENT_TYPES[type],
    changedTouches: [{ id: 0, x, y }],
  };
  return act(async () => DeviceEventEmitter.emit("onGestureHandlerEvent", event));
}

async function startShoulderDrag() {
  await emitTouch("down", 205, 105);
  await emitTouch("move", 205, 115);
  await emitTouch("move", 205, 125);
}

async function readStoredShoulder(sessionId) {
  await act(() => flushSession(sessionId));
  return findLandmark(getSession(sessionId).photos[0].landmarks, "acromion_L");
}

test("dragging a point on a 12 MP photo does not re-render the photo", async () => {
  await renderEditor();
  expect(Image).toHaveBeenCalled();
  Image.mockClear();
  await startShoulderDrag();
  await emitTouch("up", 205, 125);
  expect(Image).not.toHaveBeenCalled();
});

test("dragging a point re-renders no other point", async () => {
  await renderEditor();
  // Every render of a point creates a new style array.
  const labels = ["Left shoulder tip", "Right shoulder tip", "Left eye", "Right knee"];
  const getStyle = (label) => screen.getByLabelText(label).props.style;
  const initialStyles = labels.map(getStyle);
  await startShoulderDrag();
  await emitTouch("up", 205, 125);
  expect(labels.filter((label, index) => getStyle(label) !== initialStyles[index])).toEqual([
    "Left shoulder tip",
  ]);
});

test("the angle updates before the finger lifts", async () => {
  await renderEditor();
  await startShoulderDrag();
  // atan(200 / 1000)
  expect(screen.getByText("11.3°")).toBeOnTheScreen();
});

test("a drag is stored when the finger lifts", async () => {
  const sessionId = await renderEditor();
  await startShoulderDrag();
  await emitTouch("up", 205, 125);
  expect(await readStoredShoulder(sessionId)).toMatchObject({ x: 2000, y: 1200 });
});

test("a drag that the system cancels stores nothing", async () => {
  const sessionId = await renderEditor();
  await startShoulderDrag();
  await emitTouch("cancel", 205, 125);
  expect(await readStoredShoulder(sessionId)).toMatchObject({ x: 2000, y: 1000 });
});

test("no drawing grows beyond the canvas when zoomed in", async () => {
  await renderEditor();
  fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeEnabled();
  const heights = screen.UNSAFE_getAllByType(Svg).map(({ props }) => props.height);
  expect(Math.max(...heights)).toBe(CANVAS_SIZE.height);
});
