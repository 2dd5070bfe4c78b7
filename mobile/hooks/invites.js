import { invitePreviewReply, inviteTargetReply, shareLinkReply } from "../../contract/invites";
import { api } from "../utils/api";
import { refresh } from "../utils/cache";
import { useResource } from "./resource";

const pathOf = (code) => `/invites/${encodeURIComponent(code)}`;

export const useInvitePreview = (code) => useResource(pathOf(code), invitePreviewReply);

export async function acceptInvite(code) {
    const target = await api.post(`${pathOf(code)}/accept`, undefined, inviteTargetReply);
    refresh("/home");
    return target;
}

export const createShareLink = ({ type, id }) =>
    api.post("/invites", { target_type: type, target_id: id, link: true }, shareLinkReply);
