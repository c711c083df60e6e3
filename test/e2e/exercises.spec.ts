import { buildLandmarks, storeSampleSession, storeSubject } from "../support/builders";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { downloadFiles, readPdf } from "./support/downloads";
import { expect, test } from "./support/test";

// Craniovertebral angle 44° (marked). Forward shoulder, kyphosis and lordosis are normal.
const FORWARD_HEAD = {
  step: "head_neck_shoulders",
  slotId: "right",
  points: {
    C7: [500, 400],
    tragus: [644, 261],
    acromion: [550, 460],
    thoracic_apex: [470, 550],
    T12: [500, 700],
    lumbar_apex: [512, 790],
    psis: [500, 880],
  },
};

// atan(56 / 400) = 8°.
const MARKED_BEND = {
  step: "bend",
  slotId: "bend",
  points: { acromion_L: [900, 900], acromion_R: [500, 956] },
};

async function openFindingResults(page, { step, slotId, points }, routineExerciseIds = []) {
  const session = await seedStorage(page, async (services) => {
    const subject = await storeSubject(services);
    await services.storage.subjects.update(subject.id, { routineExerciseIds });
    return storeSampleSession(services, subject.id, {
      step,
      slotIds: [slotId],
      editSession: ({ photos }) => (photos[0].landmarks = buildLandmarks(points)),
    });
  });
  await page.goto(`/sessions/${session.id}`);
  return session;
}

function getExerciseButton(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

async function expectExerciseList(page, titles) {
  await expect(page.getByRole("button", { name: /^Remove / })).toHaveCount(titles.length);
  for (const title of titles) await expect(getButton(page, `Remove ${title}`)).toBeVisible();
}

test("the area filter lists only that area's exercises", async ({ page }) => {
  await seedStorage(page);
  await page.goto("/exercises");
  await expect(getExerciseButton(page, "Chin tuck")).toBeVisible();

  await page.getByRole("radio", { name: "Feet" }).click();

  await expect(page.getByRole("button", { name: /Feet · / })).toHaveCount(7);
  await expect(getExerciseButton(page, "Chin tuck")).toBeHidden();
});

test("an exercise shows both positions and its dose", async ({ page }) => {
  await seedStorage(page);
  await page.goto("/exercises");
  await getExerciseButton(page, "Chin tuck").click();

  for (const name of ["Start position: Chin tuck", "End position: Chin tuck"]) {
    await expect(page.getByRole("img", { name })).toHaveJSProperty("naturalWidth", 600);
  }
  await expect(getVisibleText(page, "10 holds of 5 seconds")).toBeVisible();
});

test("the warning signs are one tap from an exercise", async ({ page }) => {
  await seedStorage(page);
  await page.goto("/exercises/chin-tuck");
  await pressButton(page, "Warning signs");
  await expect(page.getByRole("heading", { name: "Stop and get emergency care" })).toBeVisible();
});

test("a finding leads to an edited routine and a handout in the PDF", async ({ page }) => {
  const { subjectId } = await openFindingResults(page, FORWARD_HEAD);
  await expectExerciseList(page, ["Chin tuck", "Lying head lift", "Head lift on all fours"]);

  await pressButton(page, "Remove Lying head lift");
  await pressButton(page, "Add exercises");
  await page.getByRole("radio", { name: "Shoulders" }).click();
  await page.getByRole("checkbox", { name: /^Wall angel/ }).click();
  await pressButton(page.getByRole("dialog"), "Done");
  await page.getByRole("switch", { name: /^Add to the PDF/ }).click();
  await pressButton(page, "Keep as routine");
  const [pdf] = await downloadFiles(page, () => pressButton(page, "Export PDF"));

  const pdfText = (await readPdf(pdf.bytes)).pageTexts.join(" ");
  expect(pdfText).toMatch(/Chin tuck.*double chin.*Wall angel.*emergency care/);
  expect(pdfText).not.toContain("Lying head lift");
  await page.goto(`/people/${subjectId}`);
  await page.getByRole("button", { name: /^Exercise routine/ }).click();
  await expectExerciseList(page, ["Chin tuck", "Head lift on all fours", "Wall angel"]);
});

test("suggestions can join an existing routine without replacing it", async ({ page }) => {
  await openFindingResults(page, FORWARD_HEAD, ["bridge"]);

  await pressButton(page, "Keep as routine");
  await pressButton(page, "Add to routine");
  await pressButton(page, "Open routine");

  await expectExerciseList(page, [
    "Bridge",
    "Chin tuck",
    "Lying head lift",
    "Head lift on all fours",
  ]);
});

test("a marked bend test advises a doctor instead of exercises", async ({ page }) => {
  await openFindingResults(page, MARKED_BEND);

  await expect(getVisibleText(page, "See a doctor about this bend test")).toBeVisible();
  await expect(getButton(page, "Add exercises")).toBeHidden();
});

test.describe("today's tip", () => {
  test.use({ timezoneId: "Pacific/Auckland" });

  test("changes at local midnight and links to its exercise", async ({ page }) => {
    await seedStorage(page);
    // 15 February 2027 is day 20864 = 326 × 64 since 1970, so it has the first tip.
    await page.clock.install({ time: new Date("2027-02-15T23:50:00+13:00") });
    await page.goto("/");
    const tipCard = page.getByRole("region", { name: "Today's tip" });
    await expect(tipCard).toContainText("No position is good for hours");

    await page.clock.fastForward("10:00");

    await expect(tipCard).toContainText("Bring the phone up");
    await pressButton(tipCard, "See the exercise");
    await expect(page.getByRole("heading", { name: "Chin tuck" })).toBeVisible();
  });
});
