import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import { useAccess } from "../stores/access.js";
import { useSync } from "../stores/sync.js";
import Blurred from "./Blurred.jsx";
import Card from "./Card.jsx";
import EmptyState from "./EmptyState.jsx";
import Page from "./Page.jsx";

const BLURRED_WIDTHS = [150, 110, 170, 130, 160];

/** Mounts its children only while the seller's plan allows figures to be shown. */
const Gated = ({ children }) => {
    const access = useAccess();
    const isOffline = useSync(({ problem }) => problem?.cause === "offline");
    if (access === "open") return children;
    if (access === "unknown") {
        return isOffline ? (
            <EmptyState
                icon="cloud-off-outline"
                title="Nothing saved yet"
                hint="Your sales will load when you are back online."
            />
        ) : (
            <EmptyState title="Reading your sales…" />
        );
    }
    return (
        <Page>
            <Card isGroup accessible role="img" aria-label="Hidden until you upgrade your plan">
                {BLURRED_WIDTHS.map(width => (
                    <View key={width} style={styles.row}>
                        <Blurred width={width} />
                        <Blurred width={64} />
                    </View>
                ))}
            </Card>
        </Page>
    );
};

export default Gated;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        justifyContent: "space-between",
        padding: SPACE.md,
        overflow: "hidden",
    },
});
