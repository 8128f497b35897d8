import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import { SPACE } from "../Config/sizes.js";
import Centred from "./Centred.jsx";
import Label from "./Label.jsx";
import Logo from "./Logo.jsx";
import { useColors } from "./useColors.js";

/** The gradient that shows nothing private. With a `title` it carries a card. */
const BrandScreen = ({ title, message, problem, children }) => (
    <LinearGradient
        colors={useColors().brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
    >
        {title && (
            <Centred>
                <View style={styles.introduction}>
                    <Logo />
                    <Label role="heading" variant="display" style={styles.words}>
                        {title}
                    </Label>
                    <Label variant="small" tone="muted" style={styles.words}>
                        {message}
                    </Label>
                </View>
                {problem && (
                    <Label role="alert" variant="label" tone="red" style={styles.words}>
                        {problem}
                    </Label>
                )}
                {children}
            </Centred>
        )}
    </LinearGradient>
);

export default BrandScreen;

const styles = StyleSheet.create({
    introduction: { alignItems: "center", gap: SPACE.sm, paddingVertical: SPACE.sm },
    words: { textAlign: "center" },
});
