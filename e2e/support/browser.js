import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/chromium.js";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1100 };
export const DESKTOP = { width: 1366, height: 820 };

export const launchBrowser = () =>
    chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] });
