import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { usePlaces } from "../stores/places.js";

/** A ref for a list or a scroll view, which goes to its top when the seller taps the tab that is open. */
export const useScrollToTop = () => {
    const navigation = useNavigation();
    const ref = useRef(null);
    useEffect(
        () =>
            usePlaces.subscribe(({ toTopCount }, before) => {
                if (toTopCount === before.toTopCount || !navigation.isFocused()) return;
                if (ref.current?.scrollToOffset) {
                    ref.current.scrollToOffset({ offset: 0, animated: false });
                } else ref.current?.scrollTo({ y: 0, animated: false });
            }),
        [navigation],
    );
    return ref;
};
