import fc from "fast-check";
import { createBackupDevice } from "../../../../test/stand-ins/backup-device";
import { createArchive, restoreArchive } from "../../../../test/support/backups";
import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../test/support/builders";

// Sequential ids and a frozen clock make every run of an operation write the same bytes.
let mockNextId = 0;
jest.mock("../../ids", () => ({ createId: () => `id-${mockNextId++}` }));
jest.useFakeTimers();

const WRITE_METHODS = {
  keyValueStore: ["setMany", "removeMany"],
  files: ["write", "moveFrom", "remove"],
  cache: ["write", "remove", "clear"],
};

/**
 * Makes write number `faultIndex` fail, leaving any file half written. With `isFatal`, every later
 * write fails too, as when the process is killed.
 */
function injectFault(device, faultIndex, isFatal) {
  const faultyDevice = { ...device, writeCount: 0 };
  for (const [storeName, methodNames] of Object.entries(WRITE_METHODS)) {
    const store = device[storeName];
    faultyDevice[storeName] = { ...store };
    for (const methodName of methodNames) {
      faultyDevice[storeName][methodName] = async (...args) => {
        const writeIndex = faultyDevice.writeCount++;
        if (writeIndex < faultIndex || (writeIndex > faultIndex && !isFatal)) {
          return store[methodName](...args);
        }
        const targetPath = { write: args[0], moveFrom: args[1] }[methodName];
        if (targetPath && writeIndex === faultIndex) await store.write(targetPath, "partial");
        throw new Error(`Injected fault in ${storeName}.${methodName}`);
      };
    }
  }
  return faultyDevice;
}

async function readStateAfterRestart(device) {
  await createMemoryServices(device).storage.database.sweep();
  const listSizes = ({ entries }) =>
    Object.fromEntries([...entries].map(([path, bytes]) => [path, bytes.length]));
  return {
    records: Object.fromEntries(device.keyValueStore.entries),
    files: listSizes(device.files),
    cache: listSizes(device.cache),
  };
}

async function createCaseload(testTypes) {
  const services = createMemoryServices(createBackupDevice());
  const subject = await storeSubject(services);
  let session;
  for (const step of testTypes) session = await storeSampleSession(services, subject.id, { step });
  return { ...services, subject, session };
}

const OPERATIONS = {
  "adding a subject": (services) => storeSubject(services, { name: "Test B" }),
  "editing a subject": ({ storage, subject }) =>
    storage.subjects.update(subject.id, { name: "Renamed" }),
  "saving a session": (services) =>
    storeSampleSession(services, services.subject.id, { step: "symmetry" }),
  "deleting a photo": ({ storage, session }) =>
    storage.sessions.save({ ...session, photos: session.photos.slice(1) }, session),
  "deleting a session": ({ storage, session }) => storage.sessions.remove(session),
  "deleting a subject": ({ storage, subject }) => storage.subjects.remove(subject.id),
  "erasing everything": ({ storage }) => storage.eraseAll(),
  "restoring a backup": (services) => restoreArchive(services, services.archive),
};

async function runOperation(operation, testTypes, faultIndex = Infinity, isFatal = false) {
  mockNextId = 0;
  const archive = await createArchive(await createCaseload(testTypes));
  const caseload = await createCaseload(testTypes);
  const faultyDevice = injectFault(caseload.device, faultIndex, isFatal);
  const [{ status }] = await Promise.allSettled([
    operation({ ...caseload, ...createMemoryServices(faultyDevice), archive }),
  ]);
  return {
    status,
    writeCount: faultyDevice.writeCount,
    state: await readStateAfterRestart(caseload.device),
  };
}

const arbitraryTestTypes = fc.array(fc.constantFrom("view_analysis", "symmetry", "knee"), {
  minLength: 1,
  maxLength: 2,
});

describe.each([
  ["fails", false],
  ["is cut off", true],
])("when any one write %s", (_description, isFatal) => {
  test.each(Object.entries(OPERATIONS))(
    "%s leaves the old data or the new",
    async (_name, operation) => {
      const property = fc.asyncProperty(arbitraryTestTypes, async (testTypes) => {
        const { state: oldState } = await runOperation(() => undefined, testTypes);
        const { state: newState, writeCount } = await runOperation(operation, testTypes);
        expect(newState).not.toEqual(oldState);

        for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
          const { status, state } = await runOperation(operation, testTypes, faultIndex, isFatal);
          expect(state).toEqual(status === "fulfilled" ? newState : oldState);
        }
      });
      await fc.assert(property, { numRuns: 2 });
    },
  );
});
