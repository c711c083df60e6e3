import { createMemoryServices, storeSubject } from "../../../../../test/support/builders";
import { storeMeasuredSession } from "../../../../../test/support/history";
import { explainVerdicts, listReportCharts, listViewComparisons } from "../comparison";
import { listMeasurements } from "../measurements";

/** Stores one session a day, each with its options for `storeMeasuredSession`. */
async function storeSessions(...optionsList) {
  const services = createMemoryServices();
  const { id } = await storeSubject(services);
  return Promise.all(
    optionsList.map((options, dayIndex) => storeMeasuredSession(services, id, dayIndex, options)),
  );
}

test("compares only the views that both sessions have", async () => {
  const [before, after] = await storeSessions(
    { step: "knee", views: ["front"] },
    { views: ["front", "back"] },
  );
  expect(listViewComparisons({ before, after })).toMatchObject([
    {
      slot: { id: "front" },
      changes: ["left", "right"].map((side) => ({
        after: { measure: { key: "knee_alignment", side } },
      })),
    },
  ]);
});

test("names the modes that make two sessions incomparable", async () => {
  const [before, after] = await storeSessions(
    { views: ["front"] },
    { views: ["front"], mode: "green" },
  );
  const [{ changes }] = listViewComparisons({ before, after });
  expect(explainVerdicts(changes)).toContain("the modes differ (Manual and Green markers)");
});

test("report charts separate contrasting tags and end at the later session", async () => {
  const buildOptions = (right, tag) => ({
    angles: { right },
    visit: { examiner: "", painArea: "", tags: [tag] },
  });
  const sessions = await storeSessions(
    buildOptions(40, "brace off"),
    buildOptions(41, "brace off"),
    buildOptions(52, "brace on"),
    buildOptions(53, "brace on"),
  );
  const [{ seriesList }] = listReportCharts(
    { before: sessions[1], after: sessions[2] },
    sessions.flatMap(listMeasurements),
  );
  expect(seriesList).toMatchObject([
    { label: "Right side, brace off", measurements: [{ value: 40 }, { value: 41 }] },
    { label: "Right side, brace on", measurements: [{ value: 52 }] },
  ]);
});
