import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import { timeZoneName } from "../../Config/dates.js";

/** `there` has what each of Gumroad's screens does, by the screen's name. */
const differencesIn = timeZone => [
    {
        subject: "Time zone",
        here: `Days start at midnight on this device, in ${timeZone}.`,
        there: {
            "Analytics and mobile app":
                "The time zone in your Gumroad settings, which is US Pacific unless you changed it.",
        },
    },
    {
        subject: "Fees",
        here: "Before fees, in US dollars, with refunds and chargebacks taken off.",
        there: {
            "Analytics and mobile app": "The same.",
            "Home page":
                "What is left after fees and affiliates, plus what you earned as an affiliate.",
        },
    },
    {
        subject: "Month",
        here: "Today and the 29 days before.",
        there: {
            Analytics: "The same, unless you choose other dates.",
            "mobile app": "The calendar month so far.",
            "Home page": "The last 28 days.",
        },
    },
    {
        subject: "Number of sales",
        here: "Renewals and free downloads count. Refunds, chargebacks and free trials do not.",
        there: {
            "Analytics and mobile app": "Refunded and charged-back sales count too.",
            "Sales page": "A member is listed once, with no row for a renewal.",
            "Products page": "A membership shows its members, not its charges.",
        },
    },
    {
        subject: "Preorders",
        here: "Count when they are charged.",
        there: { "Analytics and mobile app": "Count when they are placed." },
    },
    {
        subject: "MRR",
        here: "What each member pays now, rounded to a cent a month. A trial counts at its plan's price. Members who are cancelling, or whose payment is failing, do not count.",
        there: {
            "Products page":
                "The “/mo” under a membership's revenue takes the price at which each member joined or last changed plan, even if a discount has ended. Trials count and cancelling members do not, as here. Failing payments count.",
        },
    },
    {
        subject: "Number of members",
        here: "Those who count in MRR: paying, or on trial.",
        there: {
            "Products page":
                "Members who are cancelling, or whose payment is failing, count too, until their membership ends.",
        },
    },
];

const Side = ({ name, children }) => (
    <Label variant="small" tone="muted">
        <Label variant="label">{name}: </Label>
        {children}
    </Label>
);

const DifferencesScreen = ({ navigation }) => (
    <Screen title="About the figures" onBack={() => navigation.goBack()}>
        <Page testID="differences">
            <Label role="heading" aria-level={2} variant="heading">
                Why does Gumroad show another number?
            </Label>
            {differencesIn(timeZoneName()).map(({ subject, here, there }) => (
                <Card key={subject}>
                    <Label role="heading" aria-level={3} variant="strong">
                        {subject}
                    </Label>
                    <Side name="Here">{here}</Side>
                    {Object.entries(there).map(([screen, text]) => (
                        <Side key={screen} name={`Gumroad's ${screen}`}>
                            {text}
                        </Side>
                    ))}
                </Card>
            ))}
        </Page>
    </Screen>
);

export default DifferencesScreen;
