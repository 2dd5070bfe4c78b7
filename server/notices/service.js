import { noticeReply } from "../../contract/notices.js";
import { emitToUsers, userRoom } from "../realtime/rooms.js";
import { presentNotice, selectNoticeViews } from "./views.js";

/** Sends new notices to open apps. Most people have none open, so only the others' notices are read back. */
export default async function noticeService(app) {
    const { store, io } = app;
    const isConnectedHere = ({ user_id }) => io.sockets.adapter.rooms.has(userRoom(user_id));

    async function sendToOwnSockets(notices) {
        const ids = notices.filter(isConnectedHere).map(({ id }) => id);
        if (ids.length === 0) return;
        const rows = await selectNoticeViews(store.read().db)
            .where("notices.id", "in", ids)
            .orderBy("notices.id")
            .execute();
        for (const row of rows) {
            emitToUsers(io.local, [row.user_id], "notice:new", noticeReply.parse(presentNotice(row)));
        }
    }

    store.committed.on("noticesCreated", sendToOwnSockets);
    if (store.database.dialect === "postgres") {
        // One message to the other servers for a whole batch, not one for each notice.
        store.committed.on("noticesCreated", (notices) => io.serverSideEmit("noticesCreated", notices));
        io.on("noticesCreated", (notices) =>
            sendToOwnSockets(notices).catch((err) => app.log.error({ err }, "Notices were not passed on")),
        );
    }
    store.committed.on("noticesRead", (userId) => emitToUsers(io, [userId], "notice:read"));
}
