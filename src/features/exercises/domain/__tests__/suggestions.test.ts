import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { MOTIONS } from "../../../../core/measure/measures/motions";
import { listSlots } from "../../../../core/measure/slots";
import { FINDING_EXERCISES } from "../finding-exercises";
import { suggestExercises } from "../suggestions";

// Craniovertebral angle 44°: marked.
const FORWARD_HEAD = { C7: [500, 400], tragus: [644, 261] };

function suggestForPhotos(testTypes, photos, birthYear) {
  const steps = testTypes.map((testType) => ({ id: testType, testType }));
  const session = buildSession(testTypes[0], { steps, photos, date: "2027-06-01T10:00:00.000Z" });
  return suggestExercises(session, { birthYear });
}

function suggestForSideView(points) {
  return suggestForPhotos(["view_analysis"], [buildPhoto("right", points)]);
}

function buildShoulderPhoto(view, tiltDeg) {
  const dropPx = 400 * Math.tan((tiltDeg * Math.PI) / 180);
  return buildPhoto(view, {
    acromion_L: [300, 400],
    acromion_R: [700, 400 + dropPx],
    vertex: [500, 100],
    floor: [500, 1900],
  });
}

test("a forward head gets neck exercises that name the finding", () => {
  expect(suggestForSideView(FORWARD_HEAD).reasons.get("chin-tuck")).toBe("Forward head posture");
});

test("a normal result gets no exercises", () => {
  expect(suggestForSideView({ C7: [500, 400], tragus: [580, 260] }).reasons.size).toBe(0);
});

// Kyphosis is 4 × atan(apex depth / 150): 7.6° for 5 px and 73.7° for 50 px.
test.each([
  ["flat", 495, ["upper-back-reach", "wall-push-up", "cat-cow"]],
  ["rounded", 450, ["chair-extension", "prone-back-lift", "wall-angel"]],
])("a %s upper back gets its own exercises", (_, apexX, expectedIds) => {
  const { reasons } = suggestForSideView({
    C7: [500, 400],
    thoracic_apex: [apexX, 550],
    T12: [500, 700],
  });
  expect([...reasons.keys()]).toEqual(expectedIds);
});

test("five exercises are shared between the findings, the marked one first", () => {
  const photos = [
    buildShoulderPhoto("back", 6),
    buildPhoto("right", { C7: [500, 400], acromion: [580, 460] }),
  ];
  expect([...suggestForPhotos(["view_analysis"], photos).reasons.values()]).toEqual([
    "Uneven shoulders",
    "Rounded shoulders",
    "Uneven shoulders",
    "Rounded shoulders",
    "Uneven shoulders",
  ]);
});

test("a symmetry result gets the exercises of the tilt that grades it", () => {
  const { reasons } = suggestForPhotos(["symmetry"], [buildShoulderPhoto("back", 4)]);
  expect(reasons.get("wall-angel")).toBe("Uneven shoulders");
});

test("a golden ratio of 2 gets no exercises", () => {
  const photo = buildPhoto("front", { vertex: [500, 100], navel: [500, 1000], floor: [500, 1900] });
  expect(suggestForPhotos(["golden_ratio"], [photo]).reasons.size).toBe(0);
});

test.each([
  [8, 1980, true],
  [8, undefined, true],
  [7, 1980, false],
  [5, 2015, true],
  [4.9, 2015, false],
])("a bend test of %d° with birth year %s gives needsDoctor %s", (tiltDeg, birthYear, expected) => {
  const photos = [buildShoulderPhoto("bend", tiltDeg)];
  expect(suggestForPhotos(["bend"], photos, birthYear).needsDoctor).toBe(expected);
});

test("a marked bend test suppresses the exercises of other findings", () => {
  const photos = [buildPhoto("right", FORWARD_HEAD), buildShoulderPhoto("bend", 8)];
  expect(suggestForPhotos(["view_analysis", "bend"], photos).reasons.size).toBe(0);
});

test("the table holds exactly the findings of view analysis and range of motion", () => {
  const slots = listSlots([
    { testType: "view_analysis" },
    { testType: "range_of_motion", motionKeys: MOTIONS.map(({ key }) => key) },
  ]);
  const listDirections = (entry) => ["low", "high"].filter((direction) => entry[direction]);
  const expected = slots
    .flatMap(({ measures }) => measures)
    .map(({ key, findings }) => [key, listDirections(findings)]);
  const actual = Object.entries(FINDING_EXERCISES).map(([key, entry]) => [
    key,
    listDirections(entry),
  ]);
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
});
