import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { launchSignedIn, press, pullToRefresh } from "./phone/app.jsx";
import { backend } from "./phone/backend.js";

const CAFE = { email: "art@example.com", name: "Café Crème" };

const type = async text => {
    const field = await screen.findByTestId("search-input");
    await act(async () => fireEvent.changeText(field, text));
};

const listsBuyers = emails =>
    waitFor(() =>
        expect(
            screen
                .queryAllByTestId("sale-row")
                .map(row => row.props.accessibilityLabel.match(/\w+@example\.com/)?.[0])
                .sort(),
        ).toEqual(emails),
    );

const openSearch = async () => {
    await launchSignedIn();
    await backend("sellMany", [
        { price: 500, buyer: CAFE },
        { price: 700, buyer: { email: "smart@example.com" } },
    ]);
    await press("tab-transactions");
    await listsBuyers([CAFE.email, "first@example.com", "smart@example.com"]);
    await press("search");
};

test("search finds a buyer, takes in their new sale, and works with no server", async () => {
    await openSearch();
    await type(" CREME, cafe");
    await listsBuyers([CAFE.email]);
    await backend("sell", { price: 250, buyer: CAFE });
    await listsBuyers([CAFE.email, CAFE.email]);
    expect(screen.getByTestId("search-summary")).toHaveTextContent("2 results$7.50");

    await backend("stopBackend");
    await pullToRefresh();
    await screen.findByTestId("banner-offline");
    await type("Someone <first@example.com>");
    await listsBuyers(["first@example.com"]);
    await type("nobody");
    await screen.findByText("No sales match.");
    await press("search");
    await listsBuyers([CAFE.email, CAFE.email, "first@example.com", "smart@example.com"]);
});

test("a sale leads to its page on Gumroad, and to the purchases of just its buyer", async () => {
    await openSearch();
    const id = await backend("sell", { price: 250, buyer: { email: CAFE.email, name: "Renamed" } });
    await type("renamed");
    await listsBuyers([CAFE.email]);
    await press("sale-row");
    await press("open-in-gumroad");
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledTimes(1));
    const [url] = Linking.openURL.mock.lastCall;
    expect(url.replace(/^http:\/\/[^/]+/, "")).toBe(`/customers/sale/${encodeURIComponent(id)}`);

    await press("buyer-purchases");
    await listsBuyers([CAFE.email, CAFE.email]);
    expect(screen.getByTestId("search-input")).toHaveDisplayValue(CAFE.email);
});
