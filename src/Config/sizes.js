export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const RADIUS = { card: 12, pill: 999 };

export const SIZE = {
    touch: 44,
    header: 56,
    iconTile: 40,
    icon: 24,
    sidebar: 220,
    dialog: 380,
    phone: 390,
    column: 720,
    page: 1040,
};

export const BREAKPOINT = { twoToALine: 300, sideBySide: 768, sidebar: 1100 };
