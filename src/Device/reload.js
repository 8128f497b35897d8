/** A phone cannot load its code anew, so the screens are drawn again from the start. */
export const reloadApp = redraw => redraw();
