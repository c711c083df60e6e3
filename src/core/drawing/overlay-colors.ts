/** Colours of what is drawn over photos and video. They are the same in every theme. */
export const OVERLAY_COLORS = {
  normal: "#5EEAD4",
  mild: "#FCD34D",
  marked: "#FDA4AF",
  unflagged: "#7DD3FC",
  reference: "#FFFFFF",
  landmark: "#FFFFFF",
  estimate: "#FDBA74",
  ruler: "#D8B4FE",
  outline: "#0A2029",
  mask: "#1F2937",
} as const;
