// Regenerates every app icon from LOGO_PATH: `npx tsx dev/tools/generate-icons.ts`.
import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { LOGO_PATH } from "../../src/core/drawing/logo";
import { PALETTES } from "../../src/theme/palettes";

const { primary, onPrimary } = PALETTES[1];
const IOS_ASSETS = "ios/Aplomb/Images.xcassets";
const ANDROID_RESOURCES = "android/app/src/main/res";

const createIconSvg = (cornerRadius: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 68 68"><rect x="-10" y="-10" width="68" height="68" rx="${cornerRadius}" fill="${primary}"/><path d="${LOGO_PATH}" fill="${onPrimary}"/></svg>\n`;

const SQUARE_ICON = createIconSvg(0);
const ROUNDED_ICON = createIconSvg(16);

/** An adaptive icon is 108 dp wide, and only its central 66 dp are certain to show. */
const ANDROID_FOREGROUND = `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
  <group android:translateX="24" android:translateY="24">
    <path android:fillColor="${onPrimary}" android:pathData="${LOGO_PATH}"/>
  </group>
</vector>
`;

const renderIcon = (svg: string, sizePx: number) => sharp(Buffer.from(svg)).resize(sizePx);

void Promise.all([
  writeFile("assets/icon.svg", ROUNDED_ICON),
  renderIcon(SQUARE_ICON, 192).toFile("assets/icon-192.png"),
  renderIcon(SQUARE_ICON, 512).toFile("assets/icon-512.png"),
  renderIcon(SQUARE_ICON, 1024).removeAlpha().toFile(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`),
  renderIcon(ROUNDED_ICON, 288).toFile(`${IOS_ASSETS}/SplashScreen.imageset/logo@3x.png`),
  renderIcon(ROUNDED_ICON, 192).toFile(`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`),
  renderIcon(ROUNDED_ICON, 384).toFile(`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`),
  writeFile(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`, ANDROID_FOREGROUND),
]);
