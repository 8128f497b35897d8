import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatFigure } from "../../Config/money.js";
import { BREAKPOINT, SIZE, SPACE } from "../../Config/sizes.js";
import { TEXT_STYLES } from "../../Config/typography.js";
import { formatCount } from "../../Config/wording.js";
import { countedMembersOf } from "../../Revenue/mrr.js";
import { useAccess } from "../../stores/access.js";
import { jumpToPeriod } from "../../stores/places.js";
import { useFigures } from "../../stores/records.js";
import { describeChange } from "../mrr/wording.js";
import FigureTile, { TILE_PADDING } from "./FigureTile.jsx";

const TILES = [
    { id: "today", icon: "calendar-today", name: "Today" },
    { id: "month", icon: "calendar-month", name: "Past 30 days" },
    { id: "all", icon: "infinity", name: "All time" },
    { id: "mrr", icon: "autorenew", name: "MRR" },
];
const AMOUNT_VARIANTS = ["figure", "display", "title", "heading"];
// As a part of the font's size.
const CHARACTER_WIDTH = 0.58;
const FEWEST_CHARACTERS = 7;
const FEWEST_CAPTION_CHARACTERS = 13;

const figureOf = (figures, id) => {
    const { count, doubt } = figures[id];
    const amount = formatFigure(figures[id]);
    return (
        amount && {
            amount,
            doubt,
            change: id === "mrr" ? describeChange(figures.mrr) : null,
            count:
                id === "mrr"
                    ? formatCount(countedMembersOf(figures.mrr), "member")
                    : formatCount(count, "sale"),
        }
    );
};

const roomInTile = (width, perRow) => (width + SPACE.md) / perRow - SPACE.md - 2 * TILE_PADDING;

const textWidthOf = (characters, variant, fontScale) =>
    characters * CHARACTER_WIDTH * TEXT_STYLES[variant].fontSize * fontScale;

/** As many tiles to a row, of four, two or one, and then as large an amount, as leave the longest on one line. */
const layoutOf = (tiles, width, fontScale) => {
    const characters = Math.max(
        FEWEST_CHARACTERS,
        ...tiles.map(({ figure }) => figure?.amount.length ?? 0),
    );
    const variantFor = perRow =>
        AMOUNT_VARIANTS.find(
            name => textWidthOf(characters, name, fontScale) <= roomInTile(width, perRow),
        );
    if (width >= BREAKPOINT.sideBySide && variantFor(4)) {
        return { rows: [tiles], variant: variantFor(4) };
    }
    if (variantFor(2)) return { rows: [tiles.slice(0, 2), tiles.slice(2)], variant: variantFor(2) };
    return { rows: tiles.map(tile => [tile]), variant: variantFor(1) ?? "heading" };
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

    const { rows, variant } = layoutOf(tiles, width, fontScale);
    // A count that would wrap beside its icon moves every tile's down, so that they stay in line.
    const roomBesideIcon = roomInTile(width, rows[0].length) - SIZE.iconTile - SPACE.sm;
    const longestCaption = Math.max(
        FEWEST_CAPTION_CHARACTERS,
        ...tiles.map(({ figure }) => figure?.count.length ?? 0),
    );
    const isCaptionBelow = textWidthOf(longestCaption, "caption", fontScale) > roomBesideIcon;

    const open = id => {
        if (id === "mrr") return navigation.navigate("Mrr");
        jumpToPeriod(id);
        navigation.navigate("Transactions", { screen: "SaleList", pop: true });
    };

    return (
        <View
            style={styles.rows}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
            {rows.map(row => (
                <View key={row[0].id} style={styles.row}>
                    {row.map(tile => (
                        <FigureTile
                            key={tile.id}
                            {...tile}
                            variant={variant}
                            isCaptionBelow={isCaptionBelow}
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
