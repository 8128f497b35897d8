import { AppRegistry } from "react-native";
import appJson from "./app.json";
import App from "./src/App.jsx";
import { listenForTaps } from "./src/Device/notifications";
import { alertWithoutSession } from "./src/stores/backgroundAlerts.js";

listenForTaps();
alertWithoutSession();
AppRegistry.registerComponent(appJson.name, () => App);
