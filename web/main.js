// First, so that a sign-in is on its way while the rest of the app loads.
import "../src/stores/grants.js";
import { AppRegistry } from "react-native";
import appJson from "../app.json";
import App from "../src/App.jsx";

const rootTag = document.getElementById("root");

// Sign-in, the lock and the cache's locks all use features that browsers keep for https.
if (window.isSecureContext) {
    AppRegistry.registerComponent(appJson.name, () => App);
    AppRegistry.runApplication(appJson.name, { rootTag });
} else {
    rootTag.textContent = "Sales Dashboard works only over https, or on localhost.";
}
