import IconButton from "../../Components/IconButton.jsx";
import { useFocusReturn } from "../../Device/focus";
import { useAccess } from "../../stores/access.js";
import { closeSearch, openSearch, useSearch } from "../../stores/search.js";

const SearchButton = () => {
    const isOpen = useSearch() !== null;
    const button = useFocusReturn(isOpen);
    if (useAccess() !== "open") return null;
    return (
        <IconButton
            ref={button}
            testID="search"
            icon={isOpen ? "close" : "magnify"}
            label={isOpen ? "Close search" : "Search"}
            onPress={isOpen ? closeSearch : openSearch}
        />
    );
};

export default SearchButton;
