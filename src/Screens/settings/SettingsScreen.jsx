import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { version } from "../../../package.json";
import Card from "../../Components/Card.jsx";
import IconRow from "../../Components/IconRow.jsx";
import Label from "../../Components/Label.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import Segmented from "../../Components/Segmented.jsx";
import SignOutDialog from "../../Components/SignOutDialog.jsx";
import { useMtr } from "../../Components/useMtr.js";
import { SPACE } from "../../Config/sizes.js";
import { ALERT_REACH, CAN_ASK_TO_NOTIFY } from "../../Device/notifications";
import { planLabelOf } from "../../Revenue/plans.js";
import { setSaleAlerts } from "../../stores/alerts.js";
import { restorePurchases, useEntitlement } from "../../stores/entitlement.js";
import { setBiometricLock, useLock } from "../../stores/lock.js";
import { useSession } from "../../stores/session.js";
import { saveSettings, useSettings } from "../../stores/settings.js";
import { reportingFailure } from "../../stores/toasts.js";
import ToggleRow from "./ToggleRow.jsx";

const THEMES = { system: "System", light: "Light", dark: "Dark" };
const UPGRADE_ROW = {
    icon: "arrow-up-circle-outline",
    title: "Upgrade",
    caption: "See, change or cancel a plan",
};
const PLANS_ROW = {
    icon: "infinity",
    title: "Plans",
    caption: "Yours has no limit, and never ends",
};

const save = reportingFailure("The setting couldn't be saved, so it is as it was.", saveSettings);

const SettingsScreen = ({ navigation }) => {
    const { theme, biometricLock, haptics, saleAlerts, wereAlertsDenied } = useSettings();
    const entitlement = useEntitlement(state => state.entitlement);
    const sellerName = useSession(({ session }) => session?.sellerName);
    // Biometrics also read as missing during a lockout, so a lock that is on stays in hand.
    const canLock = useLock(lock => lock.isAvailable !== false) || biometricLock;
    const { plan, usageText } = useMtr();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <Screen title="Settings">
            <Page>
                <Card isGroup>
                    <View>
                        <IconRow
                            icon="theme-light-dark"
                            title="Theme"
                            caption="Follow the device, or choose"
                        />
                        <View style={styles.themes}>
                            <Segmented
                                label="Theme"
                                options={THEMES}
                                value={theme}
                                onChange={choice => save({ theme: choice })}
                            />
                        </View>
                    </View>
                    <ToggleRow
                        icon="fingerprint"
                        tone="green"
                        title="Biometric lock"
                        caption={
                            canLock
                                ? "Locks at launch and after a minute away"
                                : "No face or fingerprint is set up on this device"
                        }
                        isOn={biometricLock}
                        disabled={!canLock}
                        onChange={setBiometricLock}
                    />
                    <ToggleRow
                        icon="vibrate"
                        title="Haptics"
                        caption="A tap on refresh, purchase and error"
                        isOn={haptics}
                        onChange={isOn => save({ haptics: isOn })}
                    />
                    <ToggleRow
                        icon="bell-outline"
                        tone="amber"
                        title="Sale notifications"
                        caption={
                            wereAlertsDenied
                                ? "Allow notifications in system settings"
                                : ALERT_REACH
                        }
                        isOn={saleAlerts}
                        disabled={!CAN_ASK_TO_NOTIFY}
                        onChange={setSaleAlerts}
                    />
                </Card>
                <Card isGroup>
                    <IconRow
                        testID="current-plan"
                        icon="star-outline"
                        tone="amber"
                        title={planLabelOf(entitlement)}
                        caption={`Your plan. Monthly tracked revenue: ${usageText}`}
                    />
                    <IconRow
                        testID="upgrade"
                        {...(plan === "lifetime" ? PLANS_ROW : UPGRADE_ROW)}
                        onPress={() => navigation.navigate("Plans")}
                    />
                    <IconRow
                        testID="restore"
                        icon="restore"
                        tone="green"
                        title="Restore purchases"
                        caption="Finds a plan that you bought on any device"
                        onPress={restorePurchases}
                    />
                </Card>
                <Card isGroup>
                    <IconRow
                        testID="sign-out"
                        icon="logout"
                        tone="red"
                        title="Sign out"
                        caption={`Signed in as ${sellerName}`}
                        onPress={() => setIsConfirming(true)}
                    />
                </Card>
                <Label variant="caption" tone="muted" style={styles.version}>
                    Version {version}
                </Label>
            </Page>
            {isConfirming && <SignOutDialog onDismiss={() => setIsConfirming(false)} />}
        </Screen>
    );
};

export default SettingsScreen;

const styles = StyleSheet.create({
    version: { textAlign: "center" },
    themes: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
