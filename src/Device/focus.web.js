import { useEffect, useRef } from "react";

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

const topOf = element => element.getBoundingClientRect().top;

const rowsIn = list => [...list.querySelectorAll("[data-row]")];

const fromTopDown = rows => rows.sort((a, b) => topOf(a) - topOf(b));

const moveFocus = (list, event) => {
    const { key, shiftKey, target } = event;
    const step = key === "Tab" ? (shiftKey ? -1 : 1) : STEPS[key];
    const rows = fromTopDown(rowsIn(list));
    if (!step || !rows.includes(target)) return;
    const next = rows[rows.indexOf(target) + step];
    if (next) {
        event.preventDefault();
        next.focus({ preventScroll: true });
        next.scrollIntoView({ block: "nearest" });
    } else if (key === "Tab") {
        // From the row that is outermost in the page's order, the browser's own step leaves the list.
        rowsIn(list)
            .at(shiftKey ? 0 : -1)
            .focus({ preventScroll: true });
    }
};

/** Tab enters at the row that comes first or last in the page, and scrolls to it. This takes a row on screen instead. */
const enter = (list, { target, relatedTarget }, scrollBack) => {
    const isFromOutside =
        relatedTarget && !list.contains(relatedTarget) && !relatedTarget.closest("[inert]");
    if (!isFromOutside || !target.matches("[data-row]:focus-visible")) return;
    scrollBack();
    const { top, bottom } = list.getBoundingClientRect();
    const shown = fromTopDown(rowsIn(list)).filter(row => topOf(row) >= top && topOf(row) < bottom);
    const isBackwards =
        list.compareDocumentPosition(relatedTarget) & Node.DOCUMENT_POSITION_FOLLOWING;
    shown.at(isBackwards ? -1 : 0)?.focus({ preventScroll: true });
};

/** A ref for the view around a list. Rows are recycled, so the page's order is not theirs, and this moves focus in the order that is seen. */
export const useRowFocus = () => {
    const ref = useRef(null);
    useEffect(() => {
        const list = ref.current;
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        let scrollBack = () => {};
        const noteScroll = ({ target }) => {
            const top = target.scrollTop;
            scrollBack = () => (target.scrollTop = top);
        };
        list.addEventListener("scroll", noteScroll, options);
        list.addEventListener("keydown", event => moveFocus(list, event), options);
        list.addEventListener("focusin", event => enter(list, event, scrollBack), options);
        return () => listening.abort();
    }, []);
    return ref;
};

/**
 * A ref for a screen. When that screen comes to the front and focus has been dropped, focus returns
 * to where it was in it, or else goes to its Back button.
 */
export const useFocusMemory = isInFront => {
    const screen = useRef(null);
    const last = useRef(null);
    useEffect(() => {
        const element = screen.current;
        const remember = ({ target }) => (last.current = target);
        element.addEventListener("focusin", remember);
        return () => element.removeEventListener("focusin", remember);
    }, []);
    useEffect(() => {
        const { activeElement, body } = document;
        if (!isInFront || (activeElement !== body && !activeElement.closest("[inert]"))) return;
        const target = last.current?.isConnected
            ? last.current
            : screen.current.querySelector('[aria-label="Back"]');
        target?.focus({ preventScroll: true });
    }, [isInFront]);
    return screen;
};
