import { searchSubjects } from "../subject-list";

const SUBJECTS = [
  { name: "Client É", createdAt: "2026-03-01T00:00:00.000Z" },
  {
    name: "Client B",
    createdAt: "2026-01-01T00:00:00.000Z",
    lastAssessedAt: "2026-06-01T00:00:00.000Z",
  },
  { name: "Élève Z", createdAt: "2026-02-01T00:00:00.000Z" },
];

const searchNames = (query) => searchSubjects(SUBJECTS, query).map(({ name }) => name);

test("lists the most recently active subject first", () => {
  expect(searchNames("")).toEqual(["Client B", "Client É", "Élève Z"]);
});

test("ignores case, accents and word order", () => {
  expect(searchNames(" z  ELEVE")).toEqual(["Élève Z"]);
});
