import { View } from "react-native";
import { NOTICE_LABELS } from "../../../contract/notices";
import { setPreference, usePreferences } from "../../hooks/notices";
import { Card } from "../Card";
import { SectionLabel, ToggleRow } from "../Row";
import { Pending } from "../States";
import { Text } from "../Text";
import { PermissionHint } from "./PermissionHint";

export function NotificationSettings() {
    const preferences = usePreferences();
    return (
        <View className="gap-3">
            <SectionLabel>Notifications</SectionLabel>
            <PermissionHint />
            {preferences.data ? (
                <Card className="py-2">
                    {Object.entries(NOTICE_LABELS).map(([type, label]) => (
                        <ToggleRow
                            key={type}
                            title={label}
                            value={preferences.data[type]}
                            onChange={(isOn) => setPreference(type, isOn)}
                        />
                    ))}
                </Card>
            ) : (
                <Pending resource={preferences} />
            )}
            <Text variant="small" tone="muted">
                Switching one off stops its banners and emails. The list behind the bell still keeps
                everything.
            </Text>
        </View>
    );
}
