import { StyleSheet } from "react-native";
import BrandScreen from "../../Components/BrandScreen.jsx";
import Button from "../../Components/Button.jsx";
import Label from "../../Components/Label.jsx";
import { signIn, useSession } from "../../stores/session.js";

const SignInScreen = () => {
    const { isSigningIn, notice } = useSession();
    return (
        <BrandScreen
            title="Sales Dashboard"
            message="Your Gumroad revenue, MRR and sales, as they happen."
            problem={notice}
        >
            <Button
                testID="sign-in"
                label="Sign in with the sales platform"
                isBusy={isSigningIn}
                onPress={signIn}
            />
            <Label variant="caption" tone="muted" style={styles.footnote}>
                It can read your sales and change nothing. Not made by Gumroad.
            </Label>
        </BrandScreen>
    );
};

export default SignInScreen;

const styles = StyleSheet.create({
    footnote: { textAlign: "center" },
});
