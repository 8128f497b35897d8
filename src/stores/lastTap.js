import { create } from "zustand";

/** The tap that may yet turn out to be half of a double tap: `{ x, y }`, which a key press leaves undefined. */
export const useLastTap = create(() => ({ tap: null }));

export const noteTap = event =>
    useLastTap.setState({ tap: { x: event?.nativeEvent?.pageX, y: event?.nativeEvent?.pageY } });

export const forgetTap = () => useLastTap.setState({ tap: null });
