export const DISCLAIMER =
  "Results are indicative only and must be confirmed by a doctor. Aplomb does not diagnose, and must not be the sole basis for any assessment or treatment.";
