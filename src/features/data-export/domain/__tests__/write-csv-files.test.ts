import {
  buildLandmarks,
  buildPhoto,
  buildSession,
  createMemoryServices,
  storeSubject,
} from "../../../../../test/support/builders";
import { parseCsv } from "../../../../../test/support/csv";
import { Codebook } from "../codebook";
import { CSV_TABLES, LANDMARKS_TABLE, MEASURES_TABLE, VIDEO_ANGLES_TABLE } from "../csv-tables";
import { listScopeSessions } from "../export-scope";
import { BATCH_SIZE, writeCsvFiles } from "../write-csv-files";

// Seen from behind, the left shoulder is lower by atan(56.2 / 400) = 8.0°.
const BEND_POINTS = { acromion_L: [500, 956.2], acromion_R: [900, 900] };

const toLocalNoon = (day) => new Date(`${day}T12:00`).toISOString();

let services;
let subject;

beforeEach(async () => {
  services = createMemoryServices();
  subject = await storeSubject(services, { name: "Secret Å", birthYear: 1990 });
});

function storeSession({ step = "bend", ...overrides } = {}) {
  return services.storage.sessions.save(
    buildSession(step, {
      subjectId: subject.id,
      status: "complete",
      date: toLocalNoon("2024-03-01"),
      photos: [buildPhoto("bend", BEND_POINTS)],
      ...overrides,
    }),
  );
}

async function exportFiles({ scope = {}, tables = [MEASURES_TABLE], ...request } = {}) {
  const groups = await listScopeSessions(services.storage, scope);
  const files = await writeCsvFiles(services, { groups, tables, ...request });
  return files.map(({ cachePath }) => ({
    name: cachePath.split("/").at(-1),
    bytes: services.device.cache.entries.get(cachePath),
  }));
}

const exportRows = async (request) => parseCsv((await exportFiles(request))[0].bytes);

test("a measure row carries the result, the visit and the subject", async () => {
  const visit = {
    examiner: "Examiner B",
    painScore: 0,
    painArea: "neck",
    tags: ["brace on", "am"],
  };
  const session = await storeSession({ visit });
  expect(await exportRows()).toEqual([
    {
      person: "Secret Å",
      person_code: expect.stringMatching(/^P-[0-9A-F]{12}$/),
      session_id: session.id,
      date: "2024-03-01",
      day: "0",
      photo: "bend",
      view: "bend",
      measure_key: "bend_rotation",
      measure: "Trunk rotation",
      side: "",
      value: "-8",
      unit: "deg",
      direction: "left side lower",
      length_cm: "",
      flag: "marked",
      mode: "manual",
      estimated: "false",
      test: "Bend test",
      test_type: "bend",
      examiner: "Examiner B",
      pain_score: "0",
      pain_area: "neck",
      tags: "brace on, am",
      sex: "f",
      age_years: "34",
      height_cm: "170",
    },
  ]);
});

describe("a calibrated photo", () => {
  beforeEach(() => {
    const calibration = { a: { x: 0, y: 0 }, b: { x: 200, y: 0 }, lengthCm: 20 };
    const rulers = [{ id: "ruler", a: { x: 0, y: 0 }, b: { x: 30, y: 40 } }];
    const photo = buildPhoto("bend", BEND_POINTS, { calibration, rulers, rollDeg: -1.5 });
    return storeSession({ photos: [photo] });
  });

  test("gives its landmarks with the scale and roll", async () => {
    const photoColumns = { scale_px_per_cm: "10", roll_deg: "-1.5", width_px: "1512" };
    expect(await exportRows({ tables: [LANDMARKS_TABLE] })).toMatchObject([
      { landmark: "acromion_L", x_px: "500", y_px: "956.2", ...photoColumns },
      { landmark: "acromion_R", x_px: "900", y_px: "900", ...photoColumns },
    ]);
  });

  test("gives its ruler lengths as measures", async () => {
    expect((await exportRows()).at(-1)).toMatchObject({
      measure_key: "ruler_1",
      value: "5",
      unit: "cm",
    });
  });
});

describe("a video", () => {
  beforeEach(async () => {
    // Facing right, the shin hangs straight, is lost, and then points backward.
    const frames = [{ malleolus: [300, 900] }, {}, { malleolus: [100, 700] }].map(
      (points, index) => ({
        t: index * 100,
        landmarks: buildLandmarks({ trochanter: [300, 500], knee: [300, 700], ...points }),
      }),
    );
    await services.device.files.write("frames.json", JSON.stringify({ frames, truncated: false }));
    const video = {
      id: "video",
      stepId: "step",
      status: "complete",
      mode: "green",
      view: "right",
      widthPx: 720,
      heightPx: 1280,
      durationMs: 300,
      startMs: 0,
      endMs: 300,
      fps: 10,
      angleKeys: ["knee_flexion"],
      surveyAngles: [],
      framesUri: "frames.json",
      rollDeg: 0,
      maskEnabled: true,
      resultMasked: false,
    };
    await storeSession({ step: "video", photos: [], videos: [video] });
  });

  test("gives a row for each frame in which its angle has a value", async () => {
    expect(await exportRows({ tables: [VIDEO_ANGLES_TABLE] })).toMatchObject([
      { measure: "Knee flexion", frame: "1", time_s: "0", raw_angle_deg: "0", mode: "green" },
      { measure: "Knee flexion", frame: "3", time_s: "0.2", raw_angle_deg: "90", mode: "green" },
    ]);
  });

  test("that cannot be read is named in the error", async () => {
    await services.device.files.remove("frames.json");
    await expect(exportFiles({ tables: [VIDEO_ANGLES_TABLE] })).rejects.toThrow(
      "The video of Secret Å from 1 Mar 2024 cannot be read.",
    );
  });
});

describe("scope", () => {
  const exportDays = async (scope) => (await exportRows({ scope })).map(({ day }) => day);
  let draft;

  beforeEach(async () => {
    await storeSession({ date: toLocalNoon("2024-04-10") });
    await storeSession({ date: toLocalNoon("2024-03-01") });
    draft = await storeSession({ date: toLocalNoon("2024-03-03"), status: "draft" });
    await storeSession({ subjectId: (await storeSubject(services)).id });
  });

  test("a subject's saved sessions come oldest first", async () => {
    expect(await exportDays({ subjectId: subject.id })).toEqual(["0", "40"]);
  });

  test("one session may be a draft, and counts its day from the first visit", async () => {
    expect(await exportDays({ subjectId: subject.id, sessionId: draft.id })).toEqual(["2"]);
  });

  test("everyone covers the saved sessions of all subjects", async () => {
    expect((await exportDays({})).sort()).toEqual(["0", "0", "40"]);
  });
});

describe("codes", () => {
  beforeEach(() => {
    const angle = {
      id: "1",
      label: "Secret angle",
      p1: "custom:Secret point",
      vertex: "C7",
      p2: "@plumb",
    };
    const updatedAt = toLocalNoon("2024-01-01");
    const survey = { id: "1", name: "Secret survey", view: "back", angles: [angle], updatedAt };
    return storeSession({
      step: { testType: "survey", survey },
      photos: [buildPhoto("back", { "custom:Secret point": [0, 0], C7: [50, 50] })],
      visit: {
        examiner: "Secret examiner",
        painArea: "Secret area",
        tags: ["Secret 1", "Secret 2"],
      },
    });
  });

  test("no typed text or date appears in a file or its name", async () => {
    const files = await exportFiles({ tables: CSV_TABLES, codebook: new Codebook() });
    expect(files).toHaveLength(2);
    for (const { name, bytes } of files) expect(`${name} ${bytes}`).not.toMatch(/secret|2024-03/i);
  });

  test("the key translates each code back", async () => {
    const codebook = new Codebook();
    const [row] = await exportRows({ codebook });
    const textsByCode = new Map(parseCsv(codebook.toCsv()).map(({ code, text }) => [code, text]));
    const codes = [row.person, row.measure, ...row.tags.split(", ")];
    expect(codes.map((code) => textsByCode.get(code))).toEqual([
      "Secret Å",
      "Secret angle",
      "Secret 1",
      "Secret 2",
    ]);
  });
});

test("a long timeline is read in batches, each session once", async () => {
  const sessionCount = 2 * BATCH_SIZE + 1;
  for (let index = 0; index < sessionCount; index++) await storeSession();
  const getMany = jest.spyOn(services.storage.sessions, "getMany");
  const sessionIds = (await exportRows()).map((row) => row.session_id);

  expect(getMany.mock.calls.map(([ids]) => ids.length)).toEqual([BATCH_SIZE, BATCH_SIZE, 1]);
  expect(sessionIds).toHaveLength(sessionCount);
  expect(new Set(sessionIds).size).toBe(sessionCount);
});

test("an export without rows is refused", async () => {
  await expect(exportFiles()).rejects.toThrow("no data for the chosen tables");
});
