import { useState } from "react";
import { placeIn, savePlace, useJumpKey } from "../stores/places.js";
import { LIST_TOP, startOf } from "./listStart.js";
import RowList from "./RowList.jsx";

const FromSavedPlace = ({ name, ...props }) => {
    const { data, keyExtractor: keyOf } = props;
    const [start] = useState(() => {
        const place = placeIn(name);
        const index = place ? data.findIndex(item => keyOf(item) === place.key) : -1;
        return index === -1 ? LIST_TOP : startOf(place, index);
    });
    const save = ({ index, offset, isAtTop }) =>
        savePlace(name, isAtTop || !data[index] ? null : { key: keyOf(data[index]), offset });
    return <RowList start={start} onMove={save} {...props} />;
};

/** A `RowList` that keeps its place, under `name`, while it is not mounted. */
const PlacedRowList = props => <FromSavedPlace key={useJumpKey(props.name)} {...props} />;

export default PlacedRowList;
