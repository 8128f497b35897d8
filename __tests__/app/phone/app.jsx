import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, NativeModules, RefreshControl } from "react-native";
import "../../../index.js";
import App from "../../../src/App.jsx";
import { backend } from "./backend.js";

export const TOTAL = "$43.21";

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
});

export const setAppState = (...states) =>
    act(async () => {
        for (const state of states) {
            AppState.currentState = state;
            for (const listener of [...appStateListeners]) listener(state);
        }
    });

export const launch = () => render(<App />);

export const relaunch = (whileClosed = () => {}) => {
    screen.unmount();
    whileClosed();
    launch();
};

export const press = async testId => {
    await screen.findByTestId(testId);
    // A dialog takes no answer in its first moment.
    await waitFor(() => expect(screen.queryByTestId("answers")?.props.inert).toBeFalsy());
    fireEvent.press(screen.getByTestId(testId));
};

export const showsTotal = amount =>
    waitFor(() => expect(screen.getByTestId("total-all")).toHaveTextContent(amount));

export const signIn = async () => {
    const { code, codeVerifier } = await backend("approve");
    NativeModules.RNAppAuth.authorize.mockResolvedValueOnce({
        authorizationCode: code,
        codeVerifier,
    });
    await press("sign-in");
    await screen.findByTestId("total-mrr");
};

export const launchSignedIn = async () => {
    launch();
    await signIn();
    await showsTotal(TOTAL);
};

export const pullToRefresh = () =>
    act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());

export const toggle = async (setting, isOn) => {
    await press("tab-settings");
    await act(async () => fireEvent(await screen.findByLabelText(setting), "valueChange", isOn));
};

export const isOn = setting =>
    screen.getByLabelText(setting).props.value ?? screen.getByLabelText(setting).props.on;

export const switchOn = async setting => {
    await toggle(setting, true);
    await waitFor(() => expect(isOn(setting)).toBe(true));
};

/** Whether the text is mounted at all, hidden or not. */
export const isRendered = text =>
    screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
