import { FlagPill, Pill } from "../../../components/pill";
import type { ResultStatus } from "../domain/report-measure";

export function StatusPill({ status }: { readonly status: ResultStatus }) {
  return status.flag ? <FlagPill {...status} /> : <Pill label={status.label} />;
}
