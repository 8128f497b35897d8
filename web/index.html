<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#1976D2" />
        <meta name="color-scheme" content="light dark" />
        <title>Sales Dashboard</title>
        <link rel="icon" href="/icon-192.png" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <script src="/launch-theme.js"></script>
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <div id="root"><noscript>Sales Dashboard needs JavaScript.</noscript></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
