import { signOut } from "../stores/session.js";
import Button from "./Button.jsx";
import Dialog from "./Dialog.jsx";

const SignOutDialog = ({ onDismiss }) => (
    <Dialog
        title="Sign out?"
        message="Your sales are removed from this device. Nothing changes on Gumroad."
        onDismiss={onDismiss}
    >
        <Button testID="sign-out-confirm" label="Sign out" tone="red" onPress={signOut} />
        <Button label="Stay signed in" tone="grey" onPress={onDismiss} />
    </Dialog>
);

export default SignOutDialog;
