import { buildLandmarks } from "../../../../../test/support/builders";
import { listUnmatchedMarkers, snapToMarker } from "../landmark-edits";

const DISC = { x: 100, y: 100, radiusPx: 10 };
const BALL = { x: 300, y: 100, radiusPx: 10, base: { x: 310, y: 100 } };

test("a point near a disc snaps to its centre", () => {
  expect(snapToMarker([BALL, DISC], { x: 130, y: 110 }, 4)).toEqual({ x: 100, y: 100 });
});

test("a point near a ball snaps to its base", () => {
  expect(snapToMarker([DISC, BALL], { x: 280, y: 100 }, 4)).toEqual({ x: 310, y: 100 });
});

test("zooming in lets a point be placed beside a marker", () => {
  expect(snapToMarker([DISC], { x: 130, y: 110 }, 0.5)).toEqual({ x: 130, y: 110 });
});

test("a marker is matched by the landmark on its base", () => {
  expect(listUnmatchedMarkers([DISC, BALL], buildLandmarks({ C7: [310, 100] }))).toEqual([DISC]);
});
