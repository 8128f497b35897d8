import { Platform } from "react-native";

// A browser's own fallback, for a font still loading or a script that Poppins lacks, is a serif.
const font = name => (Platform.OS === "web" ? `${name}, sans-serif` : name);

export const FONTS = {
    regular: font("Poppins-Regular"),
    medium: font("Poppins-Medium"),
    semiBold: font("Poppins-SemiBold"),
};

const style = (fontFamily, fontSize) => ({
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.5),
});

export const TEXT_STYLES = {
    figure: style(FONTS.semiBold, 32),
    display: style(FONTS.semiBold, 24),
    title: style(FONTS.semiBold, 20),
    heading: style(FONTS.semiBold, 18),
    amount: style(FONTS.semiBold, 16),
    body: style(FONTS.regular, 16),
    strong: style(FONTS.medium, 16),
    small: style(FONTS.regular, 14),
    label: style(FONTS.medium, 14),
    caption: style(FONTS.regular, 12),
    tag: style(FONTS.medium, 12),
};
