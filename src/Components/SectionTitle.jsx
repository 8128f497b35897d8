import Label from "./Label.jsx";

const SectionTitle = props => (
    <Label role="heading" aria-level={2} variant="label" tone="muted" {...props} />
);

export default SectionTitle;
