import { AppRegistry } from "react-native";
import appJson from "./app.json";
import App from "./src/App.jsx";
import { listenInBackground } from "./src/Device/notifications";
import { alertWithoutSession } from "./src/stores/alerts.js";

listenInBackground();
alertWithoutSession();
AppRegistry.registerComponent(appJson.name, () => App);
