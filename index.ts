import "./global.css";

import { registerRootComponent } from "expo";

import { createApp } from "./app/root";
import { openPhoneDevice } from "./packages/platform/device";

registerRootComponent(createApp(openPhoneDevice));
