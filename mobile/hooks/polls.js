import { pageOf } from "../../contract/fields";
import { pollReply } from "../../contract/polls";
import { api } from "../utils/api";
import { refresh, remember } from "../utils/cache";
import { usePagedList } from "./resource";

const pollsReply = pageOf(pollReply);

const pathOf = ({ scope_type, scope_id }) => `/${scope_type}s/${scope_id}/polls`;

/** The server sends no news of a vote, so the counts are read again now and then. */
export const usePolls = ({ type, id }) =>
    usePagedList(pathOf({ scope_type: type, scope_id: id }), pollsReply, { refreshInterval: 30_000 });

const keep = (poll) =>
    remember(
        pathOf(poll),
        (held) => held && { ...held, items: held.items.map((each) => (each.id === poll.id ? poll : each)) },
    );

export const createPoll = async (details) => refresh(pathOf(await api.post("/polls", details, pollReply)));

export async function voteIn(poll, option_index) {
    try {
        await keep(await api.put(`/polls/${poll.id}/vote`, { option_index }, pollReply));
    } catch (refusal) {
        if (refusal.code === "poll_closed") refresh(pathOf(poll));
        throw refusal;
    }
}

export const closePoll = async (poll) => keep(await api.post(`/polls/${poll.id}/close`, {}, pollReply));

export async function deletePoll(poll) {
    await api.delete(`/polls/${poll.id}`);
    await refresh(pathOf(poll));
}
