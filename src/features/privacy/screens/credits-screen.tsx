import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";

const CREDITS_BY_SECTION = {
  "Fonts and icons": {
    Lexend: "The Lexend Project Authors. SIL Open Font License 1.1",
    "Source Sans 3": "Adobe. SIL Open Font License 1.1",
    Lucide: "Lucide Contributors. ISC License",
  },
  "Pose model": {
    "BlazePose, from MediaPipe": "Google. Apache License 2.0. It runs on this device only.",
    "LiteRT and TensorFlow Lite": "Google. Apache License 2.0",
  },
  Libraries: {
    "MIT License":
      "React, React Native, React Native for Web, Expo, React Navigation, Paper, Gesture Handler, Reanimated, Worklets, Screens, Safe Area Context, React Native SVG, React Native Skia, Gifted Charts, VisionCamera, Nitro, Fast TFLite, Async Storage, React Native FS, Image Picker, DateTimePicker, Permissions, Share, HTML to PDF, Video, Modal, Progress, UUID, Biometrics, Zip Archive, Zustand, Immer, Zod, React Hook Form, Moment, Papa Parse, jsPDF, svg2pdf.js, base64-js and image-dimensions",
    "BSD 3-Clause License": "Skia and zip.js",
    "Mozilla Public License 2.0": "Mediabunny, whose source is at github.com/Vanilagy/mediabunny",
  },
};

export function CreditsScreen() {
  return (
    <Screen title="Credits">
      {Object.entries(CREDITS_BY_SECTION).map(([title, credits]) => (
        <Section key={title} title={title}>
          <ListCard>
            {Object.entries(credits).map(([name, credit]) => (
              <ListRow key={name} title={name} subtitle={credit} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
