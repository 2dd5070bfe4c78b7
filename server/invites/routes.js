import * as z from "zod";
import {
    inviteCode,
    inviteInput,
    invitePreviewReply,
    inviteTargetReply,
    shareLinkReply,
} from "../../contract/invites.js";
import { requireOrganizer } from "../access/scopes.js";
import { lockEvent, requireScheduled } from "../events/lock.js";
import { acceptInvite } from "./accept.js";
import { createShareLink, inviteUrl } from "./issue.js";
import { previewInvite } from "./views.js";

const codeParams = z.object({ code: inviteCode });

export default async function inviteRoutes(app) {
    const { read, write } = app.store;

    app.post(
        "/invites",
        { schema: { body: inviteInput, response: { 200: shareLinkReply } } },
        ({ body, userId }) =>
            write(async (tx) => {
                const target = { type: body.target_type, id: body.target_id };
                await requireOrganizer(tx, target, userId);
                if (target.type === "event") requireScheduled(await lockEvent(tx, target.id), tx.now);
                const link = await createShareLink(tx, target, userId);
                return { ...link, url: inviteUrl(app.settings, link.code) };
            }),
    );

    app.get(
        "/invites/:code",
        { config: { public: true }, schema: { params: codeParams, response: { 200: invitePreviewReply } } },
        ({ params }) => previewInvite(read(), params.code),
    );

    app.post(
        "/invites/:code/accept",
        { schema: { params: codeParams, response: { 200: inviteTargetReply } } },
        ({ params, userId }) => write((tx) => acceptInvite(tx, params.code, userId), { queue: params.code }),
    );
}
