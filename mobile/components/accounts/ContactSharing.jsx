import { View } from "react-native";
import { saveProfile } from "../../hooks/account";
import { toast } from "../../utils/toast";
import { Card } from "../Card";
import { SectionLabel, ToggleRow } from "../Row";
import { Text } from "../Text";

// A switch moves only once the server has it, so that it never shows as private what is still shared.
const share = (changes) => saveProfile(changes).catch(({ message }) => toast.failure(message));

export function ContactSharing({ me }) {
    return (
        <View className="gap-2">
            <SectionLabel>Contact details</SectionLabel>
            <Card className="gap-2">
                <ToggleRow
                    icon="mail-outline"
                    title="Share my email"
                    note={me.email}
                    value={me.share_email}
                    onChange={(share_email) => share({ share_email })}
                />
                <ToggleRow
                    icon="call-outline"
                    title="Share my phone"
                    note={me.phone ?? "No number yet"}
                    value={me.share_phone}
                    onChange={(share_phone) => share({ share_phone })}
                />
            </Card>
            <Text variant="small" tone="muted">
                Members of your groups see what you share. A shared email is also in the attendee lists that
                organizers export.
            </Text>
        </View>
    );
}
