import "../global.css";
import "expo";
import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import { pressOnSpace } from "./space-key";

addEventListener("keydown", pressOnSpace, { capture: true });

// Skia's modules read CanvasKit as they load, so the app is imported only once it is there.
void LoadSkiaWeb({ locateFile: (name) => `/vendor/${name}` }).then(() => import("./start"));
