/** Loads the newest release, at the Dashboard, as the present address may be what fails. */
export const reloadApp = () => location.assign("/");
