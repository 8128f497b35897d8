import EmptyState from "./EmptyState.jsx";

const NoSales = () => (
    <EmptyState
        icon="receipt-text-outline"
        title="No sales yet."
        hint="Your first sale will show here as it happens."
    />
);

export default NoSales;
