import { cleanup, configure } from "@testing-library/react-native";
import { AppState, NativeModules, Platform } from "react-native";
import { restoreClock } from "../../support/clock.js";
import { backend, startProcess, stopProcess } from "./backend.js";
import { resetKeychain } from "./keychain.js";
import { resetTray } from "./notifee.js";
import { wipeAppData } from "./storage.js";

jest.mock("react-native-keychain", () => require("./keychain.js"));
jest.mock("@notifee/react-native", () => require("./notifee.js"));
jest.mock("@react-native-async-storage/async-storage", () => require("./storage.js"));
jest.mock("@react-native-clipboard/clipboard", () => ({ setString: jest.fn() }));
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../../src/Config/backend.js", () => ({ IS_BACKEND_URL_SAFE: true }));

// Only its native half is replaced, so the library's own checks of the configuration run.
NativeModules.RNAppAuth = { authorize: jest.fn() };
jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.OS === "android" ? 34 : "18.0");

// The stores change in answer to a real server, at moments that no `act` can wrap.
const logError = console.error;
console.error = (...parts) => /not wrapped in act|support act/.test(parts[0]) || logError(...parts);
configure({ asyncUtilTimeout: 20_000 });

beforeAll(startProcess);
afterAll(stopProcess);

beforeEach(async () => {
    jest.clearAllMocks();
    AppState.currentState = "active";
    resetKeychain();
    resetTray();
    wipeAppData();
    require("../../../src/Config/backend.js").BACKEND_URL = await backend("start");
});

afterEach(async () => {
    cleanup();
    restoreClock();
    await backend("close");
});
