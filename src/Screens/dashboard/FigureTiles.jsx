import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatFigure } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { TEXT_STYLES } from "../../Config/typography.js";
import { formatCount } from "../../Config/wording.js";
import { countedMembersOf } from "../../Revenue/mrr.js";
import { useAccess } from "../../stores/access.js";
import { useFigures } from "../../stores/records.js";
import FigureTile from "./FigureTile.jsx";

const TILES = [
    { id: "today", icon: "calendar-today", name: "Today" },
    { id: "month", icon: "calendar-month", name: "Past 30 days" },
    { id: "all", icon: "infinity", name: "All time" },
    { id: "mrr", icon: "autorenew", name: "MRR" },
];
const CHARACTER_WIDTH = 0.58 * TEXT_STYLES.title.fontSize;
const FEWEST_CHARACTERS = 10;

const figureOf = (figures, id) => {
    const { count, doubt } = figures[id];
    const amount = formatFigure(figures[id]);
    return (
        amount && {
            amount,
            doubt,
            count:
                id === "mrr"
                    ? formatCount(countedMembersOf(figures.mrr), "subscriber")
                    : formatCount(count, "sale"),
        }
    );
};

/** As many tiles to a row, of four, two or one, as leave the longest amount on one line. */
const rowsOf = (tiles, width, fontScale) => {
    const characters = Math.max(
        FEWEST_CHARACTERS,
        ...tiles.map(({ figure }) => figure?.amount.length ?? 0),
    );
    const tileWidth = characters * CHARACTER_WIDTH * fontScale + 2 * SPACE.sm;
    if (4 * (tileWidth + SPACE.xl) <= width) return [tiles];
    return 2 * tileWidth + SPACE.md <= width
        ? [tiles.slice(0, 2), tiles.slice(2)]
        : tiles.map(tile => [tile]);
};

const FigureTiles = () => {
    const navigation = useNavigation();
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(windowWidth - 2 * SPACE.md);
    const access = useAccess();
    const figures = useFigures();
    const tiles = TILES.map(tile => ({
        ...tile,
        figure: figures && access === "open" ? figureOf(figures, tile.id) : null,
    }));

    const open = id =>
        id === "mrr"
            ? navigation.navigate("Mrr")
            : navigation.navigate("Transactions", {
                  screen: "SaleList",
                  pop: true,
                  params: { period: id, jump: String(Date.now()) },
              });

    return (
        <View
            style={styles.rows}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
            {rowsOf(tiles, width, fontScale).map(row => (
                <View key={row[0].id} style={styles.row}>
                    {row.map(tile => (
                        <FigureTile
                            key={tile.id}
                            {...tile}
                            isHidden={access === "overLimit"}
                            onPress={() => open(tile.id)}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
};

export default FigureTiles;

const styles = StyleSheet.create({
    rows: { gap: SPACE.md },
    row: { flexDirection: "row", gap: SPACE.md },
});
