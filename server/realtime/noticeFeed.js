import { noticeReply } from "../../contract/notices.js";
import { inBatches } from "../db/batches.js";
import { presentNotice, selectNoticeViews } from "../notices/views.js";
import { emitHere, isConnectedHere } from "./rooms.js";

/** Sends new notices to those of their people who are connected to this server. */
export async function sendNotices({ io, store }, ids) {
    if (io.sockets.sockets.size === 0) return;
    for (const batch of inBatches(ids)) {
        const rows = await selectNoticeViews(store.read().db).where("notices.id", "in", batch).execute();
        for (const row of rows.filter(({ user_id }) => isConnectedHere(io, user_id))) {
            emitHere(io, [row.user_id], "notice:new", noticeReply.parse(presentNotice(row)));
        }
    }
}
