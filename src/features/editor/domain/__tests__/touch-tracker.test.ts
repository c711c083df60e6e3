import { LONG_PRESS_MS, TouchTracker } from "../touch-tracker";

const TARGET = { key: "C7", x: 100, y: 100 };

function createTracker({ canAim = false } = {}) {
  const listener = {
    canAim,
    findTarget: ({ x, y }) => (Math.hypot(x - TARGET.x, y - TARGET.y) <= 24 ? TARGET : undefined),
    onTap: jest.fn(),
    onDrag: jest.fn(),
    onDrop: jest.fn(),
    onViewportChange: jest.fn(),
  };
  const tracker = new TouchTracker();
  tracker.setListener(listener);
  return { tracker, listener };
}

function performStroke(tracker, [startX, startY], [endX, endY], holdMs = 0) {
  tracker.addTouch({ id: 0, x: startX, y: startY });
  jest.advanceTimersByTime(holdMs);
  tracker.moveTouch({ id: 0, x: endX, y: endY });
  tracker.removeTouch({ id: 0, x: endX, y: endY });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a dragged point keeps its offset from the finger", () => {
  const { tracker, listener } = createTracker();
  performStroke(tracker, [110, 115], [150, 145]);
  expect(listener.onDrop.mock.calls).toMatchObject([[{ key: "C7", position: { x: 140, y: 130 } }]]);
});

test("a shaky tap beside a point does not move it", () => {
  const { tracker, listener } = createTracker();
  performStroke(tracker, [115, 100], [118, 104]);
  expect(listener.onTap.mock.calls).toMatchObject([[{ x: 115, y: 100 }, "C7"]]);
  expect(listener.onDrop).not.toHaveBeenCalled();
});

test("a small move after a long press adjusts the point", () => {
  const { tracker, listener } = createTracker();
  performStroke(tracker, [100, 100], [103, 100], LONG_PRESS_MS);
  expect(listener.onDrop.mock.calls).toMatchObject([[{ position: { x: 103, y: 100 } }]]);
});

test("a long press on the background aims a new point", () => {
  const { tracker, listener } = createTracker({ canAim: true });
  performStroke(tracker, [200, 200], [230, 240], LONG_PRESS_MS);
  expect(listener.onDrop.mock.calls).toMatchObject([
    [{ key: undefined, position: { x: 230, y: 240 } }],
  ]);
  expect(listener.onViewportChange).not.toHaveBeenCalled();
});

test("a drag on the background pans and places nothing", () => {
  const { tracker, listener } = createTracker({ canAim: true });
  performStroke(tracker, [200, 200], [230, 240]);
  expect(listener.onViewportChange.mock.calls).toMatchObject([
    [{ from: { x: 200, y: 200 }, to: { x: 230, y: 240 }, zoomFactor: 1 }],
  ]);
  expect(listener.onTap).not.toHaveBeenCalled();
  expect(listener.onDrop).not.toHaveBeenCalled();
});

test("a pinch that starts on a point zooms without moving it", () => {
  const { tracker, listener } = createTracker();
  tracker.addTouch({ id: 0, x: 100, y: 100 });
  tracker.addTouch({ id: 1, x: 200, y: 100 });
  tracker.moveTouch({ id: 1, x: 300, y: 100 });
  tracker.removeTouch({ id: 1, x: 300, y: 100 });
  tracker.removeTouch({ id: 0, x: 100, y: 100 });
  expect(listener.onViewportChange.mock.calls).toEqual([
    [{ from: { x: 150, y: 100 }, to: { x: 200, y: 100 }, zoomFactor: 2 }],
  ]);
  expect(listener.onTap).not.toHaveBeenCalled();
  expect(listener.onDrop).not.toHaveBeenCalled();
});

test("a cancelled drag ends its preview without a drop", () => {
  const { tracker, listener } = createTracker();
  tracker.addTouch({ id: 0, x: 100, y: 100 });
  tracker.moveTouch({ id: 0, x: 150, y: 100 });
  tracker.cancelTouches();
  expect(listener.onDrag).toHaveBeenLastCalledWith(undefined);
  expect(listener.onDrop).not.toHaveBeenCalled();
});
