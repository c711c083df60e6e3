import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { getNextRoute } from "../session-tasks";

test("a new session starts with the camera of its first view", () => {
  expect(getNextRoute(buildSession("view_analysis"))).toMatchObject({
    name: "Capture",
    params: { slotId: "front" },
  });
});

test("a skipped view is passed over", () => {
  const session = buildSession("view_analysis", { skippedTaskIds: ["right"] });
  expect(getNextRoute(session, "front").params.slotId).toBe("back");
});

test("an unmarked photo is revisited after the last view", () => {
  const photo = buildPhoto("front", {});
  const session = buildSession("symmetry", { photos: [photo] });
  expect(getNextRoute(session, "back")).toMatchObject({
    name: "Editor",
    params: { photoId: photo.id },
  });
});

test("the results follow the last task", () => {
  expect(getNextRoute(buildSession("knee"), "front").name).toBe("Results");
});
