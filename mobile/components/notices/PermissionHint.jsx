import { requestPermission, useNotificationPermission } from "../../hooks/notificationPermission";
import { permission } from "../../utils/notifications/permission";
import { Banner } from "../Banner";
import { Button } from "../Button";

/** Says why this device shows no notifications, with the way to change that. */
export function PermissionHint() {
    const state = useNotificationPermission();
    if (state === "askable") {
        return (
            <Banner tone="accent" icon="notifications-outline" message={permission.reason}>
                <Button label="Allow notifications" size="small" onPress={requestPermission} />
            </Banner>
        );
    }
    if (state !== "denied") return null;
    return (
        <Banner icon="notifications-off-outline" message={permission.deniedHint}>
            {permission.openSettings && (
                <Button label="Open settings" kind="outline" size="small" onPress={permission.openSettings} />
            )}
        </Banner>
    );
}
