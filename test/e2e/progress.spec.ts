import { storeSubject } from "../support/builders";
import { storeMeasuredSession } from "../support/history";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

const FIRST_SERIES_COLOR = "#0E7490";

/** Each entry of `history` is `[dayIndex, options]` for `storeMeasuredSession`. */
async function openSubjectWithHistory(page, history) {
  const { subject, sessions } = await seedStorage(page, async (services) => {
    const subject = await storeSubject(services);
    const sessions = [];
    for (const entry of history) {
      sessions.push(await storeMeasuredSession(services, subject.id, ...entry));
    }
    return { subject, sessions };
  });
  await page.goto(`/people/${subject.id}`);
  return sessions;
}

const getChart = (page, measureName = "Craniovertebral angle") =>
  page.getByRole("img", { name: `Chart of ${measureName}` });

const getLegendItems = (page) =>
  page.getByRole("list", { name: "Latest values" }).getByRole("listitem");

/** Returns the viewport position of each vertex of the first series' line. */
async function readLinePoints(page) {
  await getChart(page).scrollIntoViewIfNeeded();
  return getChart(page)
    .locator(`path[stroke="${FIRST_SERIES_COLOR}"]`)
    .evaluate((path) =>
      [...path.getAttribute("d").matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) =>
        new DOMPoint(x, y).matrixTransform(path.getScreenCTM()).toJSON(),
      ),
    );
}

const IMPROVING_HISTORY = [
  [0, { angles: { right: 40, left: 44 } }],
  [10, { angles: { right: 42, left: 45 } }],
  [100, { angles: { right: 48, left: 46 } }],
];

test("a person without sessions has no chart", async ({ page }) => {
  await openSubjectWithHistory(page, []);
  await expect(page.getByText("Nothing to chart yet")).toBeVisible();
});

test("one session is charted as the baseline", async ({ page }) => {
  await openSubjectWithHistory(page, [[0, { angles: { right: 44 } }]]);
  await expect(getChart(page)).toBeVisible();
  await expect(getLegendItems(page)).toHaveText([/Right side\s*44\.0°$/]);
  await expect(page.getByText("This is the baseline")).toBeVisible();
  await expect(getButton(page, "Before and after")).toBeHidden();
});

test("the legend rates each side", async ({ page }) => {
  await openSubjectWithHistory(page, IMPROVING_HISTORY);
  await expect(getLegendItems(page)).toHaveText([
    /Right side.*48\.0°.*Improved.*Was 40\.0° on 1 Jan 2026/,
    /Left side.*46\.0°.*Within measurement error/,
  ]);
});

test("the chart places points by date and value", async ({ page }) => {
  await openSubjectWithHistory(page, IMPROVING_HISTORY);
  const [first, second, third] = await readLinePoints(page);
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
  expect((second.y - first.y) / (third.y - first.y)).toBeCloseTo(0.25);
});

test("a point opens its session by touch and by keyboard", async ({ page }) => {
  const sessions = await openSubjectWithHistory(page, IMPROVING_HISTORY);
  const [, second] = await readLinePoints(page);
  await page.touchscreen.tap(second.x, second.y);
  await expect(page).toHaveURL(`/sessions/${sessions[1].id}`);

  await pressButton(page, "Back");
  await getButton(page, "Earlier point").press("Enter");
  await page.getByRole("button", { name: /^Open 1 Jan 2026. Right side: 40\.0°/ }).press("Enter");
  await expect(page).toHaveURL(`/sessions/${sessions[0].id}`);
});

test("200 sessions are charted, split by tag and switched to another measure", async ({ page }) => {
  const history = Array.from({ length: 200 }, (_, dayIndex) => {
    const [tag, right] = dayIndex % 4 === 0 ? ["brace off", 41] : ["brace on", 52];
    return [dayIndex, { angles: { right }, visit: { examiner: "", painArea: "", tags: [tag] } }];
  });
  await openSubjectWithHistory(page, history);
  expect(await readLinePoints(page)).toHaveLength(200);

  await page.getByRole("checkbox", { name: "brace off" }).click();
  await page.getByRole("checkbox", { name: "brace on" }).click();
  await expect(getLegendItems(page)).toHaveText([/brace off\s*41\.0°/, /brace on\s*52\.0°/]);
  expect(await readLinePoints(page)).toHaveLength(50);

  await pressButton(page, "Measure: Craniovertebral angle");
  await page.getByRole("radio", { name: /^Pelvic tilt/ }).click();
  await expect(getChart(page, "Pelvic tilt")).toBeVisible();
});

test("Results tells a real change from one within measurement error", async ({ page }) => {
  const sessions = await openSubjectWithHistory(page, IMPROVING_HISTORY);
  const card = page.getByRole("group", { name: "Craniovertebral angle" });

  await page.goto(`/sessions/${sessions[2].id}`);
  await expect(card).toContainText(/Improved\s*Was 42\.0° on 11 Jan 2026/);
  await page.getByRole("radio", { name: "Left" }).click();
  await expect(card).toContainText(/Within measurement error\s*Was 45\.0° on 11 Jan 2026/);
});

test("Results opens a comparison with the previous session", async ({ page }) => {
  const sessions = await openSubjectWithHistory(page, IMPROVING_HISTORY);
  await page.goto(`/sessions/${sessions[2].id}`);
  await page.getByRole("button", { name: /^Compare/ }).click();
  await expect(getButton(page, "Before: 11 Jan 2026")).toBeVisible();
  await expect(getVisibleText(page, "+6.0°")).toBeVisible();
});
