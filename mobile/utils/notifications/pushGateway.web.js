import { deviceToken } from "./deviceToken";
import { createListeners } from "./listeners";
import { permission } from "./permission";

const receivers = createListeners();
const openers = createListeners();

function showInBrowser(notice) {
    // With a tag, several tabs raise one notification between them.
    const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
    notification.onclick = () => {
        window.focus();
        notification.close();
        openers.tell(notice);
    };
}

/** A page can schedule nothing for later, so it shows the server's notices as they come, while it is open. */
export const pushGateway = {
    register: deviceToken,
    onReceive: receivers.add,
    onOpen: openers.add,

    async deliver(userId, notice) {
        if (notice.silent) return;
        if (!document.hasFocus() && (await permission.read()) === "granted") showInBrowser(notice);
        else receivers.tell(notice);
    },
};
