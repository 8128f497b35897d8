import { useSearch, useSearchResults } from "../../stores/search.js";
import { termsOf } from "../../Sync/searchTerms.js";
import SaleList from "./SaleList.jsx";
import SearchField from "./SearchField.jsx";
import SearchResults from "./SearchResults.jsx";

/** All sales, or those that the search finds. */
const SearchableSales = selection => {
    const search = useSearch();
    const terms = search && termsOf(search);
    // It runs from when the field opens, so that much has been read by the first key.
    const { data: results, isError, refetch } = useSearchResults(terms, search?.limit);
    // The list stays until the first results can take its place.
    const showsAll = !terms || results?.terms === null;
    return (
        <>
            {search && <SearchField search={search} />}
            {showsAll ? (
                <SaleList {...selection} />
            ) : (
                <SearchResults
                    results={results}
                    hasFailed={isError}
                    onRetry={() => refetch()}
                    {...selection}
                />
            )}
        </>
    );
};

export default SearchableSales;
