import { produce } from "immer";
import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { PLUMB_REFERENCE } from "../../../../core/model/survey";
import { createAngle, findUnplacedRole, listAngles, putAngle, removeAngle } from "../angle-edits";

const FIRST_ANGLE = createAngle("first", []);
const SECOND_ANGLE = createAngle("second", [FIRST_ANGLE]);

const toKeys = (...numbers) => numbers.map((number) => `custom:Point ${number}`);
const listPlacedKeys = (session) => session.photos[0].landmarks.map(({ key }) => key);

const PHOTO = buildPhoto(
  "custom",
  Object.fromEntries(toKeys(1, 2, 3, 4, 5, 6).map((key, index) => [key, [index, index]])),
);
const SESSION = produce(buildSession("goniometer"), (draft) => {
  putAngle(draft, FIRST_ANGLE);
  putAngle(draft, SECOND_ANGLE);
  draft.photos = [PHOTO];
});

test("a new angle gets its own name and points", () => {
  const [p1, vertex, p2] = toKeys(4, 5, 6);
  expect(SECOND_ANGLE).toEqual({ id: "second", label: "Angle 2", p1, vertex, p2 });
});

test("an angle against a reference line needs only two points", () => {
  const landmarks = PHOTO.landmarks.slice(0, 2);
  expect(findUnplacedRole(FIRST_ANGLE, landmarks)).toBe("p2");
  expect(findUnplacedRole({ ...FIRST_ANGLE, p2: PLUMB_REFERENCE }, landmarks)).toBeUndefined();
});

test("a renamed angle keeps its position", () => {
  const session = produce(SESSION, (draft) => putAngle(draft, { ...FIRST_ANGLE, label: "Elbow" }));
  expect(listAngles(session).map(({ label }) => label)).toEqual(["Elbow", "Angle 2"]);
});

test("switching to a reference line removes the third point", () => {
  const angle = { ...FIRST_ANGLE, p2: PLUMB_REFERENCE };
  const session = produce(SESSION, (draft) => putAngle(draft, angle));
  expect(listPlacedKeys(session)).toEqual(toKeys(1, 2, 4, 5, 6));
});

test("removing an angle removes only its points", () => {
  const session = produce(SESSION, (draft) => removeAngle(draft, "first"));
  expect(listPlacedKeys(session)).toEqual(toKeys(4, 5, 6));
});
