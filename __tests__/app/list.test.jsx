import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, press, signIn } from "./phone/app.jsx";
import { backend } from "./phone/backend.js";

const SALE_COUNT = 260;
// As FlashList's Jest set-up measures every cell and the window.
const CELL_HEIGHT = 100;
const WINDOW = { width: 400, height: 900 };

const drawnBuyers = () =>
    screen
        .queryAllByTestId("sale-row")
        .map(row => row.props.accessibilityLabel.match(/\w+@example\.com/)?.[0]);

const scrollTo = y =>
    act(async () =>
        fireEvent.scroll(screen.getByTestId("sale-list"), {
            nativeEvent: {
                contentOffset: { x: 0, y },
                contentSize: { ...WINDOW, height: (SALE_COUNT + 4) * CELL_HEIGHT },
                layoutMeasurement: WINDOW,
            },
        }),
    );

test("a scroll through recycled cells shows every sale, and none twice", async () => {
    const now = Math.floor(Date.now() / 1000);
    const emails = Array.from({ length: SALE_COUNT }, (_, place) => `b${place}@example.com`);
    await backend(
        "sellMany",
        emails.map((email, place) => ({
            price: 1,
            at: now - 60 - place * 20_000,
            buyer: { email },
        })),
    );
    launch();
    await signIn();
    await waitFor(() => expect(screen.queryByTestId("import-progress")).toBeNull());
    await press("tab-transactions");
    await screen.findAllByTestId("sale-row");
    const anchoring = () => screen.getByTestId("sale-list").props.maintainVisibleContentPosition;
    const anchoringAtTop = anchoring();

    const seen = new Set();
    for (let row = 0; row < SALE_COUNT; row += 7) {
        await scrollTo(row * CELL_HEIGHT);
        await waitFor(() => expect(drawnBuyers()).toContain(emails[row]));
        const drawn = drawnBuyers();
        expect(new Set(drawn).size).toBe(drawn.length);
        expect(drawn.length).toBeLessThan(40);
        drawn.forEach(email => seen.add(email));
    }
    expect(emails.filter(email => !seen.has(email))).toEqual([]);
    // iOS keeps a stale anchor if anchoring is switched.
    expect(anchoring()).toMatchObject({ minIndexForVisible: 0 });
    expect(anchoringAtTop).toEqual(Platform.OS === "ios" ? anchoring() : undefined);
});
