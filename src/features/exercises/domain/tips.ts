export interface Tip {
  readonly text: string;
  readonly exerciseId?: string;
}

export const TIPS: readonly [Tip, ...Tip[]] = [
  { text: "No position is good for hours. Shift, stand or stretch about every half hour." },
  {
    text: "Bring the phone up towards your eyes instead of taking your head down to it.",
    exerciseId: "chin-tuck",
  },
  { text: "A brisk ten-minute walk moves almost every joint that sitting keeps still." },
  {
    text: "Each time you pass one chosen doorway today, stop for a chest stretch.",
    exerciseId: "doorway-stretch",
  },
  { text: "Set the top of your screen at about eye level, an arm's length away." },
  {
    text: "Stiff on waking? Round and hollow your back a few times before the day starts.",
    exerciseId: "cat-cow",
  },
  { text: "Carry a heavy load close to your body, and turn with your feet." },
  {
    text: "Stand on one leg while you brush your teeth, with the basin in reach.",
    exerciseId: "single-leg-balance",
  },
  { text: "Wear a backpack on both shoulders, with the straps short enough to keep it snug." },
  {
    text: "After a long sit, the front of the hips often welcomes a stretch.",
    exerciseId: "hip-flexor-stretch",
  },
  {
    text: "Choose a pillow that keeps your head in line with your spine, neither propped nor sagging.",
  },
  {
    text: "Notice your shoulders creeping up? Breathe out slowly and let them drop.",
    exerciseId: "neck-side-stretch",
  },
  { text: "Take phone calls standing up or walking." },
  {
    text: "Get out of your chair without using your hands. It is free leg training.",
    exerciseId: "sit-to-stand",
  },
  { text: "If your feet dangle when you sit, put a box or a footrest under them." },
  {
    text: "While the kettle boils, rise slowly onto your toes and down again.",
    exerciseId: "heel-raise",
  },
  { text: "For long laptop work, raise the screen and use a separate keyboard." },
  {
    text: "Lean your upper back over the chair now and then, and take a full breath.",
    exerciseId: "chair-extension",
  },
  { text: "Nobody is perfectly symmetric. Small left-right differences are normal." },
  {
    text: "Strong buttocks share the work of standing and lifting with your low back.",
    exerciseId: "bridge",
  },
  { text: "Split the shopping into two bags, one for each hand." },
  {
    text: "When you stand in a queue, keep your knees soft instead of locked back.",
    exerciseId: "wall-sit",
  },
  { text: "On a long drive, stop and walk about at least every two hours." },
  {
    text: "Rock your pelvis back and forth in your seat, then settle half way between.",
    exerciseId: "seated-pelvic-rock",
  },
  { text: "Side sleepers often rest more easily with a pillow between the knees." },
  {
    text: "Desk work is all reaching forward. Balance it with some pulling.",
    exerciseId: "band-row",
  },
  { text: "Keep the mouse beside the keyboard, so that your elbow stays near your side." },
  { text: "Tired feet? Roll each sole over a small ball for a minute.", exerciseId: "foot-roll" },
  { text: "With everyday backache, gentle activity usually helps more than bed rest." },
  {
    text: "A short plank with a straight body is worth more than a long one that sags.",
    exerciseId: "forearm-plank",
  },
  { text: "Use earphones or the speaker instead of clamping the phone to your shoulder." },
  {
    text: "Reach overhead at least once today. Shoulders like using their whole range.",
    exerciseId: "wall-climb",
  },
  { text: "Tie a new exercise to a habit that you already have, such as your morning drink." },
  { text: "On stairs, aim each knee over its second toe.", exerciseId: "band-side-step" },
  { text: "Take your wallet and phone out of your back pockets before you sit." },
  {
    text: "After a day in heels or on your feet, give your calves a slow stretch.",
    exerciseId: "calf-stretch",
  },
  { text: "Peering at the screen? Make the text larger, and have your eyes tested if it goes on." },
  {
    text: "A few slow breaths in a resting stretch can settle a tired back.",
    exerciseId: "childs-pose",
  },
  { text: "Take progress photos in the same place, at the same time of day." },
  {
    text: "Slow repetitions teach control. Count to three on the way out and on the way back.",
    exerciseId: "dead-bug",
  },
  { text: "Swap your shoulder bag to the other side every so often." },
  {
    text: "Do you always hang on one hip? Try sharing your weight between both feet.",
    exerciseId: "side-leg-raise",
  },
  {
    text: "Mild muscle soreness for a day or two after new exercise is common. Sharp pain is a reason to stop.",
  },
  {
    text: "Your spine bends sideways too. Reach up and over to each side.",
    exerciseId: "side-bend",
  },
  { text: "Build up one thing at a time: more repetitions or more load, not both." },
  {
    text: "A wall gives honest feedback on where your head, ribs and arms are.",
    exerciseId: "wall-angel",
  },
  { text: "A rolled towel behind your low back can make a soft seat more comfortable." },
  {
    text: "After gardening or other long bending, spend a moment arching gently the other way.",
    exerciseId: "prone-press-up",
  },
  { text: "Keep breathing while you exercise. Breathe out on the effort." },
  {
    text: "Feet have muscles too. Spread your toes, then try gripping with them.",
    exerciseId: "towel-curl",
  },
  { text: "At the sink or ironing board, rest one foot on a low step and swap now and then." },
  {
    text: "Train both sides, and let the weaker one set the number of repetitions.",
    exerciseId: "side-plank",
  },
  { text: "Poor sleep can make aches feel worse. Keep to a regular bedtime when you can." },
  {
    text: "Between tasks, clasp your hands behind you and let your chest widen.",
    exerciseId: "chest-opener",
  },
  { text: "When you carry a child on your hip, change sides often." },
  {
    text: "Backs need stamina more than brute strength. Light, regular work builds it.",
    exerciseId: "bird-dog",
  },
  { text: "Posture changes slowly. Leave four to six weeks between assessments." },
  {
    text: "When you read, look up at the end of each chapter and move your neck.",
    exerciseId: "neck-nod",
  },
  { text: "A clenched jaw often comes with a tense neck. Let your teeth part." },
  {
    text: "If you sleep on your back, a pillow under the knees can ease the low back.",
    exerciseId: "pelvic-tilt",
  },
  { text: "Five minutes on most days is easier to keep up than an hour once a week." },
  {
    text: "On a long journey, lift and lower your feet to keep your ankles moving.",
    exerciseId: "forefoot-lift",
  },
  { text: "Store heavy things between knee and chest height." },
  {
    text: "Sitting bolt upright is tiring too. Use the backrest and let your upper back move.",
    exerciseId: "upper-back-reach",
  },
];
