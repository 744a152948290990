import "./global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/app";
import { MissingSettingsApp } from "@/app/missing-settings";
import { createPhoneServices } from "@/services/createPhoneServices";
import { installTextDecoder } from "@/services/files/installTextDecoder";
import {
  listMissingSettings,
  readBuildSettings,
} from "@/services/settings/buildSettings";
import { createAppStore } from "@/store/createAppStore";

installTextDecoder();

const settings = readBuildSettings();
const missingNames = listMissingSettings(settings);

if (missingNames.length > 0) {
  registerRootComponent(() =>
    createElement(MissingSettingsApp, { missingNames }),
  );
} else {
  // Outside React, so that sensors and alarms run when iOS relaunches the app in the background.
  const services = createPhoneServices(settings);
  const { store } = createAppStore(services);
  registerRootComponent(() => createElement(App, { services, store }));
}
