import Lock from "lucide-react-native/icons/lock";
import { Pill } from "../../../components/pill";
import type { Tool } from "../domain/pro-features";
import { useProGate } from "../hooks/use-pro-gate";

/** Marks `tool` while it is locked. */
export function ProBadge({ tool }: { readonly tool: Tool }) {
  return useProGate().isLocked(tool) && <Pill label="Pro" icon={Lock} />;
}
