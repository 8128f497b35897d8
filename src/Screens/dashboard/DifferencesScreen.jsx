import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import { timeZoneName } from "../../Config/dates.js";

const differencesIn = timeZone => [
    {
        subject: "Time zone",
        here: `Days start at midnight on this device, in ${timeZone}.`,
        there: "The time zone in your Gumroad settings, which is US Pacific unless you changed it.",
    },
    {
        subject: "Fees",
        here: "Before fees, in US dollars, with refunds and chargebacks taken off.",
        there: "Analytics and the mobile app are the same. The web home page is after fees and affiliates.",
    },
    {
        subject: "Month",
        here: "Today and the 29 days before.",
        there: "Analytics is the same. The mobile app shows the calendar month.",
    },
    {
        subject: "Number of sales",
        here: "Free downloads count. Refunds, chargebacks and free trials do not.",
        there: "Refunded and charged-back sales count too. A membership's count is its members.",
    },
    {
        subject: "Bundles",
        here: "One sale.",
        there: "The list of sales has one more $0 row for each product in the bundle.",
    },
    {
        subject: "Preorders",
        here: "Count when they are charged.",
        there: "Count when they are placed.",
    },
    {
        subject: "MRR",
        here: "What each member pays now, rounded to a cent a month. Failing payments do not count.",
        there: "What each member signed up at, even if a discount has ended. Failing payments count.",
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
                    <Side name="On Gumroad">{there}</Side>
                </Card>
            ))}
        </Page>
    </Screen>
);

export default DifferencesScreen;
