import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime.js";

dayjs.extend(relativeTime);

/** A device's clock can run behind Gumroad's, and a sale is never "in a minute". */
export const formatAgo = time =>
    dayjs().diff(time, "second") < 45 ? "just now" : dayjs(time).fromNow();

export const formatDate = time => dayjs(time).format("D MMMM YYYY");

export const formatDateTime = time => dayjs(time).format("D MMMM YYYY, h:mm A");

export const formatMoment = time =>
    dayjs().isSame(time, "day") ? dayjs(time).format("h:mm A") : formatDateTime(time);

export const timeZoneName = () =>
    new Intl.DateTimeFormat().resolvedOptions().timeZone?.replace(/_/g, " ") ?? "local";
