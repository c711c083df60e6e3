/** Aplomb's mark in a 48×48 box: a head above a plumb line and its bob. */
export const LOGO_PATH =
  "M24 3a5.5 5.5 0 0 1 1.2 10.87V19H28v2.5l5.2 3.6a2 2 0 0 1 .66 2.53L24.9 45.3a1 1 0 0 1-1.8 0l-8.96-17.67a2 2 0 0 1 .66-2.53L20 21.5V19h2.8v-5.13A5.5 5.5 0 0 1 24 3z";
