import { useState } from "react";
import BrandScreen from "../../Components/BrandScreen.jsx";
import Button from "../../Components/Button.jsx";
import SignOutDialog from "../../Components/SignOutDialog.jsx";
import { HAS_PASSCODE_FALLBACK } from "../../Device/biometrics";
import { MOST_FAILURES, unlock, useLock } from "../../stores/lock.js";

const LockScreen = () => {
    const { failures, isPrompting } = useLock();
    const [isConfirming, setIsConfirming] = useState(false);
    const mayGiveUp = failures >= MOST_FAILURES;
    const problem = mayGiveUp
        ? "Still locked. You can sign out, then sign in again."
        : "Not unlocked. Try again.";
    return (
        <BrandScreen
            title="Locked"
            message="Use your face or fingerprint to see your sales."
            problem={failures > 0 ? problem : null}
        >
            <Button testID="unlock" label="Unlock" isBusy={isPrompting} onPress={unlock} />
            {HAS_PASSCODE_FALLBACK && (
                <Button label="Use device passcode" tone="blue" onPress={unlock} />
            )}
            {mayGiveUp && (
                <Button
                    testID="sign-out"
                    label="Sign out"
                    tone="red"
                    onPress={() => setIsConfirming(true)}
                />
            )}
            {isConfirming && <SignOutDialog onDismiss={() => setIsConfirming(false)} />}
        </BrandScreen>
    );
};

export default LockScreen;
