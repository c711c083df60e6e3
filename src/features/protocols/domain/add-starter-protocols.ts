import { readSettings, writeSettings } from "../../../core/storage/settings-repository";
import type { Storage } from "../../../core/storage/storage";
import { PROTOCOLS } from "../../../core/storage/tables";
import { STARTER_PROTOCOLS } from "./starter-protocols";

/** Stores the starter protocols on the first call only, so that a deleted one stays deleted. */
export async function addStarterProtocols({ database }: Storage): Promise<void> {
  // This runs at every launch, and even an empty commit writes and re-runs the screen's queries.
  if ((await readSettings(database)).starterProtocolsAdded) return;
  await database.transact(async (transaction) => {
    if ((await readSettings(transaction)).starterProtocolsAdded) return;
    for (const protocol of STARTER_PROTOCOLS) {
      const storedProtocol = await transaction.get(PROTOCOLS, protocol.id);
      if (!storedProtocol) transaction.put(PROTOCOLS, protocol.id, protocol);
    }
    await writeSettings(transaction, { starterProtocolsAdded: true });
  });
}
