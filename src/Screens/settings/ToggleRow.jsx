import { Platform, StyleSheet, Switch } from "react-native";
import IconRow from "../../Components/IconRow.jsx";
import { useColors } from "../../Components/useColors.js";
import { SPACE } from "../../Config/sizes.js";

const ToggleRow = ({ isOn, onChange, disabled = false, ...row }) => {
    const colors = useColors();
    return (
        <IconRow {...row}>
            <Switch
                aria-label={row.title}
                value={isOn}
                onValueChange={onChange}
                disabled={disabled}
                trackColor={{ true: colors.button, false: colors.track }}
                thumbColor={colors.onBrand}
                activeThumbColor={colors.onBrand}
                hitSlop={SPACE.sm}
                style={Platform.OS === "web" && styles.larger}
            />
        </IconRow>
    );
};

export default ToggleRow;

const styles = StyleSheet.create({
    larger: { width: 52, height: 26 },
});
