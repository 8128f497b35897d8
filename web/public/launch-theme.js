// Runs before the first paint, with the theme that src/Device/appearance.web.js last noted. It is a file of
// its own, as the content security policy allows no inline script.
document.documentElement.dataset.theme = localStorage.getItem("sales-dashboard.theme") ?? "system";
