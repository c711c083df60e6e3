import type { Visit } from "../model/session";

/** Lists the details that were entered for a visit, as short phrases. */
export function describeVisit({ examiner, painScore, painArea, tags }: Visit): string[] {
  const pain = [painScore === undefined ? "" : `${painScore}/10`, painArea]
    .filter(Boolean)
    .join(", ");
  return [examiner && `Examiner: ${examiner}`, pain && `Pain: ${pain}`, ...tags].filter(Boolean);
}
