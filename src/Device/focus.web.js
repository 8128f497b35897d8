import { useEffect, useRef } from "react";

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

const topOf = element => element.getBoundingClientRect().top;

const rowsIn = list => [...list.querySelectorAll("[data-row]")];

const fromTopDown = rows => rows.sort((a, b) => topOf(a) - topOf(b));

const rowsInView = list => {
    const { top, bottom } = list.getBoundingClientRect();
    return fromTopDown(rowsIn(list)).filter(row => topOf(row) >= top && topOf(row) < bottom);
};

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
    const isBackwards =
        list.compareDocumentPosition(relatedTarget) & Node.DOCUMENT_POSITION_FOLLOWING;
    rowsInView(list)
        .at(isBackwards ? -1 : 0)
        ?.focus({ preventScroll: true });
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
        let lastKey;
        document.addEventListener("keydown", ({ key }) => (lastKey = key), options);
        const onFocus = event => lastKey === "Tab" && enter(list, event, scrollBack);
        list.addEventListener("focusin", onFocus, options);
        return () => listening.abort();
    }, []);
    return ref;
};

/** Calls `onEscape`, if there is one, when Escape is pressed inside the view of this `ref`. */
export const useEscapeKey = (ref, onEscape) =>
    useEffect(() => {
        const element = ref.current;
        const onKeyDown = ({ key }) => key === "Escape" && onEscape?.();
        element.addEventListener("keydown", onKeyDown);
        return () => element.removeEventListener("keydown", onKeyDown);
    }, [ref, onEscape]);

/** Refs for a list and the detail beside it. A `selection` made by keyboard moves focus to the detail, and Escape moves it back. */
export const usePaneFocus = selection => {
    const listPane = useRef(null);
    const detailPane = useRef(null);
    useEffect(() => {
        if (!selection || !listPane.current.querySelector("[data-row]:focus-visible")) return;
        detailPane.current.querySelector('[tabindex="0"]')?.focus();
    }, [selection]);
    useEscapeKey(detailPane, () => {
        const list = listPane.current;
        const selected = rowsIn(list).find(row => row.getAttribute("aria-current") === "true");
        (selected ?? rowsInView(list)[0] ?? list.querySelector("input"))?.focus();
    });
    return { listPane, detailPane };
};

/** A ref for a button that opens something. If focus is dropped when that closes, the button takes it. */
export const useFocusReturn = isOpen => {
    const button = useRef(null);
    const wasOpen = useRef(isOpen);
    useEffect(() => {
        const hasClosed = wasOpen.current && !isOpen;
        wasOpen.current = isOpen;
        if (hasClosed && document.activeElement === document.body) button.current?.focus();
    }, [isOpen]);
    return button;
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
