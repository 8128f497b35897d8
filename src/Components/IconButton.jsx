import { ActivityIndicator, StyleSheet } from "react-native";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import { useColors } from "./useColors.js";

const IconButton = ({ icon, label, tone = "onBrand", isBusy = false, ...props }) => {
    const colors = useColors();
    return (
        <Tappable aria-label={label} aria-busy={isBusy} style={styles.centred} {...props}>
            {isBusy ? (
                <ActivityIndicator color={colors.onBrand} aria-hidden />
            ) : (
                <Icon name={icon} tone={tone} />
            )}
        </Tappable>
    );
};

export default IconButton;

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" },
});
