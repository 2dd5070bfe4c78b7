import { useState } from "react";
import { View } from "react-native";
import { LIMITS } from "../../../contract/limits";
import { useSession } from "../../context/session";
import { useMembers } from "../../hooks/groups";
import { useSettled } from "../../hooks/settled";
import { Pills } from "../Choices";
import { SearchField } from "../Field";
import { List } from "../List";
import { Empty } from "../States";
import { MemberCard } from "./MemberCard";
import { MemberSheet } from "./MemberSheet";
import { RemovedPeople } from "./RemovedPeople";
import { describeSize } from "./wording";

export function GroupMembers({ group }) {
    const [shown, setShown] = useState("members");
    const options = [
        { value: "members", label: describeSize(group) },
        { value: "removed", label: "Removed" },
    ];
    return (
        <>
            {group.can_manage && (
                <View className="px-4 pb-3">
                    <Pills label="Show" options={options} value={shown} onChange={setShown} />
                </View>
            )}
            {shown === "removed" && group.can_manage ? (
                <RemovedPeople group={group} />
            ) : (
                <Members group={group} />
            )}
        </>
    );
}

/** The owner has a say over everyone else, and an admin over plain members. */
const canManage = ({ my_role }, { role }) =>
    my_role === "owner" ? role !== "owner" : my_role === "admin" && role === "member";

function Members({ group }) {
    const myId = useSession((session) => session.userId);
    const [typed, setTyped] = useState("");
    const members = useMembers(group.id, useSettled(typed.trim()));
    const [managed, setManaged] = useState(null);
    return (
        <>
            <View className="px-4 pb-3">
                <SearchField
                    label="Search by name"
                    value={typed}
                    onChangeText={setTyped}
                    maxLength={LIMITS.search}
                />
            </View>
            <List
                list={members}
                keyOf={(member) => member.user_id}
                extraData={group.my_role}
                gap={8}
                empty={
                    <Empty icon="search-outline" title="Nobody by that name" message="Try fewer letters." />
                }
                renderItem={(member) => (
                    <MemberCard
                        member={member}
                        isMe={member.user_id === myId}
                        onManage={canManage(group, member) ? () => setManaged(member) : undefined}
                    />
                )}
            />
            {managed && <MemberSheet group={group} member={managed} onClose={() => setManaged(null)} />}
        </>
    );
}
