export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Matches only the current screen, since the screens beneath it stay in the DOM. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

/** `billing` is a state of the stand-in store; "active" gives Pro. */
export async function launchAndAccept(page, billing) {
  await page.goto(billing ? `/?billing=${billing}` : "/");
  await pressButton(page, "Accept and continue");
}

/** From Home, creates a subject. `submitLabel` is "Save" or "Save and assess". */
export async function addSubject(
  page,
  { name = "Test A", height = "170", submitLabel = "Save and assess" } = {},
) {
  await pressButton(page, "New person");
  await page.getByRole("textbox", { name: "Name or alias" }).fill(name);
  await page.getByRole("textbox", { name: "Height (cm)" }).fill(height);
  await pressButton(page, submitLabel);
}

/** On the new-assessment screen, starts the test whose name starts with `testName`. */
export async function startTest(page, testName, modeName = "Manual") {
  await page.getByRole("radio", { name: modeName, exact: true }).click();
  await page.getByRole("radio", { name: new RegExp(`^${testName}`) }).click();
  await page.getByRole("button", { name: /^Start/ }).click();
}

/** `file` is a path or a Playwright file payload. */
export async function importFile(page, file, buttonName = "Import") {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Saves the results, and waits until the browser's history has reached the subject's page. */
export async function saveAssessment(page) {
  await pressButton(page, "Save");
  await page.waitForURL(/\/people\/[\w-]+$/);
}
