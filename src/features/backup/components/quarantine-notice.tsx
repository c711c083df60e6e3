import { Notice } from "../../../components/notice";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { formatCount } from "../../../core/text/numbers";

const countUnreadableRecords = async (storage: Storage) =>
  (await storage.database.listQuarantined()).filter((record) => !record.isReplaced).length;

export function QuarantineNotice() {
  const recordCount = useStoredData(countUnreadableRecords).data;
  if (!recordCount) return null;
  return (
    <Notice
      kind="warning"
      message={`Aplomb could not read ${formatCount(recordCount, "record")} and has set that aside. Nothing was deleted. Restoring a backup can repair it.`}
    />
  );
}
