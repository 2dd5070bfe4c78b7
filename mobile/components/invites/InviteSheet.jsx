import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Tabs } from "../Choices";
import { Sheet } from "../Sheet";
import { AddressForm } from "./AddressForm";
import { GroupChoices } from "./GroupChoices";
import { InviteeList } from "./InviteeList";
import { ShareLinks } from "./ShareLinks";

const WAYS = [
    { value: "link", label: "Link" },
    { value: "email", label: "Email" },
    { value: "group", label: "Group" },
    { value: "invited", label: "Invited" },
];

/** `target` is `{ type, id, title }`. */
export function InviteSheet({ target, isOpen, onClose }) {
    const [way, setWay] = useState("link");
    // Held here, so that a pasted list outlasts a change of tab or a tap outside the sheet.
    const [draft, setDraft] = useState("");
    const ways = WAYS.filter(({ value }) => value !== "group" || target.type === "event");
    const showInvited = () => setWay("invited");

    return (
        <Sheet title={`Invite to ${target.title}`} isTall isOpen={isOpen} onClose={onClose}>
            <View className="px-4 pb-4">
                <Tabs label="Ways to invite" options={ways} value={way} onChange={setWay} />
            </View>
            {way === "invited" ? (
                <InviteeList target={target} />
            ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4">
                    {way === "link" && <ShareLinks target={target} />}
                    {way === "email" && (
                        <AddressForm target={target} draft={draft} onChange={setDraft} onSent={showInvited} />
                    )}
                    {way === "group" && <GroupChoices target={target} onSent={showInvited} />}
                </ScrollView>
            )}
        </Sheet>
    );
}
