import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator, Platform, StyleSheet, Switch } from "react-native";
import IconRow from "../../Components/IconRow.jsx";
import { useColors } from "../../Components/useColors.js";
import { SPACE } from "../../Config/sizes.js";

const ToggleRow = ({ isOn, onChange, disabled = false, ...row }) => {
    const colors = useColors();
    const { mutate, isPending } = useMutation({ mutationFn: onChange, networkMode: "always" });
    return (
        <IconRow {...row}>
            {isPending && (
                <ActivityIndicator testID="working" color={colors.blue.text} aria-label="Working" />
            )}
            <Switch
                aria-label={row.title}
                value={isOn}
                onValueChange={value => isPending || mutate(value)}
                aria-busy={isPending}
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
