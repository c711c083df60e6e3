// @shopify/react-native-skia on CanvasKit, for tests that run in the library's Jest environment.
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { bytesByPath } from "./react-native-fs";

export * from "@shopify/react-native-skia/lib/commonjs/skia/types";

export const Skia = JsiSkApi(global.CanvasKit);

Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(bytesByPath.get(uri.replace("file://", "")));
