import { Platform } from "react-native";
import appJson from "../../app.json";

/** The web app is served by its backend. A phone is told the address by `backendUrl` in app.json. */
export const BACKEND_URL =
    Platform.OS === "web" ? "" : appJson.backendUrl.trim().replace(/\/+$/, "");

export const IS_BACKEND_URL_SAFE =
    Platform.OS === "web" || __DEV__ || /^https:\/\//i.test(BACKEND_URL);
