import { createMemoryServices } from "../../../../../test/support/builders";
import { getFieldMessages } from "../../../../../test/support/form-issues";
import { addStarterProtocols } from "../add-starter-protocols";
import { createProtocolFormSchema } from "../protocol-form";
import { STARTER_PROTOCOLS } from "../starter-protocols";

const listNames = async (storage) => (await storage.protocols.list()).map(({ name }) => name);

test.each(STARTER_PROTOCOLS)("$name passes the builder's validation", (protocol) => {
  expect(getFieldMessages(createProtocolFormSchema([]), protocol)).toEqual({});
});

test("the first launch adds three starters", async () => {
  const { storage } = createMemoryServices();
  await addStarterProtocols(storage);
  expect(await listNames(storage)).toEqual(["Desk worker", "Lower limb", "Scoliosis screen"]);
});

test("a later launch does not restore a deleted starter", async () => {
  const { storage } = createMemoryServices();
  await addStarterProtocols(storage);
  await storage.protocols.remove("starter-lower-limb");
  await addStarterProtocols(storage);
  expect(await listNames(storage)).toEqual(["Desk worker", "Scoliosis screen"]);
});

test("a later launch writes nothing for the starter protocols", async () => {
  const { device, storage } = createMemoryServices();
  await addStarterProtocols(storage);
  const setMany = jest.spyOn(device.keyValueStore, "setMany");
  await addStarterProtocols(storage);
  expect(setMany).not.toHaveBeenCalled();
});
