import { useCallback } from "react";
import Button from "../../Components/Button.jsx";
import EmptyState from "../../Components/EmptyState.jsx";
import PlacedRowList from "../../Components/PlacedRowList.jsx";
import { useProductNames } from "../../stores/records.js";
import { showMoreResults } from "../../stores/search.js";
import SaleRow from "./SaleRow.jsx";
import SearchSummary from "./SearchSummary.jsx";

const NoMatch = () => (
    <EmptyState
        icon="magnify"
        title="No sales match."
        hint="Try a part of the buyer's e-mail or name, or the order number."
    />
);

const SearchResults = ({ results, hasFailed, onRetry, selectedId, onSelect }) => {
    const names = useProductNames();
    // The same function each time, so that rows are not drawn again while results fill in below them.
    const renderItem = useCallback(
        ({ item: sale }) => (
            <SaleRow
                testID="sale-row"
                isSelected={sale.id === selectedId}
                {...{ sale, names, onSelect }}
            />
        ),
        [names, onSelect, selectedId],
    );
    if (hasFailed) {
        return (
            <EmptyState icon="alert-outline" title="The sales on this device couldn't be read.">
                <Button label="Try again" onPress={onRetry} />
            </EmptyState>
        );
    }
    if (!results) return null;
    return (
        <>
            <SearchSummary results={results} />
            <PlacedRowList
                name="results"
                testID="search-results"
                data={results.sales}
                renderItem={renderItem}
                // Other terms make other rows, or the list would scroll to follow a sale that both find.
                keyExtractor={({ id }) => JSON.stringify(results.terms) + id}
                onEndReached={() => showMoreResults(results)}
                onEndReachedThreshold={1}
                ListEmptyComponent={results.isComplete ? NoMatch : null}
            />
        </>
    );
};

export default SearchResults;
