import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { createApp } from "@/app/root";

import { openBrowserDevice } from "./device";
import { SampleControl } from "./sample/sample-control";

// Hides the tabs that are not showing, as on the phone.
enableScreens();
registerRootComponent(createApp(openBrowserDevice, SampleControl));
