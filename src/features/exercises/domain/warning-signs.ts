export interface WarningSignGroup {
  readonly action: string;
  readonly urgency: "emergency" | "urgent" | "routine";
  readonly signs: readonly string[];
}

export const WARNING_SIGNS: readonly WarningSignGroup[] = [
  {
    action: "Stop and get emergency care",
    urgency: "emergency",
    signs: [
      "Chest pain, or a severe struggle for breath.",
      "Back pain with numbness around the genitals or buttocks, or new bladder or bowel trouble.",
      "Back pain with both legs weak or numb, or after a serious accident.",
      "Dizziness with double vision, trouble speaking or swallowing, collapse, weakness on one side, or a sudden severe headache.",
    ],
  },
  {
    action: "Stop and see a doctor urgently",
    urgency: "urgent",
    signs: [
      "Back pain with a fever, weight loss that you cannot explain, a lump or a change in the back's shape.",
      "Back pain at night that no position eases.",
      "Numbness that spreads, clumsy hands or unsteady walking.",
      "A joint or calf that is hot and swollen.",
      "New pain if you have had cancer, have osteoporosis or take steroids.",
    ],
  },
  {
    action: "Ask a clinician before exercising",
    urgency: "routine",
    signs: [
      "Pain that is sharp, travels down a limb or keeps getting worse.",
      "No improvement after six weeks.",
      "Pregnancy, or a recent operation or broken bone.",
      "A child with back pain, or with a bend test of 5° or more.",
      "A bend test above 7° at any age.",
    ],
  },
];
