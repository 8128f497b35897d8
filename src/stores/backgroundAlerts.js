import { notify } from "../Device/notifications";
import { Push } from "../Device/push.js";
import { notificationIdOf, plainTextOf } from "./alertTexts.js";
import { useSession } from "./session.js";
import { loadSettings, useSettings } from "./settings.js";

/** A push service can start the app with no screen, and so with no session to say what was sold. */
export const alertWithoutSession = () =>
    Push.onReceive(async payload => {
        if (useSession.getState().status !== "starting") return;
        await loadSettings();
        if (!useSettings.getState().saleAlerts) return;
        await notify({
            id: notificationIdOf(payload),
            ...plainTextOf([payload]),
            saleId: payload.saleId,
        });
    });
