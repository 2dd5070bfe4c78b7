import { Server } from "socket.io";
import { Refusal } from "../../contract/errors.js";
import { noticeReply } from "../../contract/notices.js";
import { findSession } from "../accounts/sessions.js";
import { toRefusal } from "../http/errors.js";
import { presentNotice, selectNoticeViews } from "../notices/views.js";
import { attachEventFeed } from "./eventFeed.js";
import { emitToUsers, sessionRoom, userRoom } from "./rooms.js";

/** Adds `app.io`, whose sockets carry `data.userId`, and passes on to them what transactions announce. */
export async function attachRealtime(app) {
    const { store } = app;
    const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 32 * 1024 });
    app.decorate("io", io);
    app.addHook("preClose", async () => {
        io.engine.close();
    });

    io.use(async (socket, next) => {
        try {
            const { token } = socket.handshake.auth;
            const session = typeof token === "string" && (await findSession(store, token));
            if (!session) throw new Refusal("unauthorized");
            socket.data.userId = session.user_id;
            socket.join([userRoom(session.user_id), sessionRoom(session.token_hash)]);
            next();
        } catch (error) {
            const refusal = toRefusal(error, app.log);
            next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
        }
    });

    store.committed.on("sessionEnded", (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(true));
    store.committed.on("refresh", (userIds) => emitToUsers(io, userIds, "refresh"));
    store.committed.on("notices", async (ids) => {
        const notices = await selectNoticeViews(store.read().db).where("notices.id", "in", ids).execute();
        for (const row of notices) {
            emitToUsers(io, [row.user_id], "notice:new", noticeReply.parse(presentNotice(row)));
        }
    });
    attachEventFeed(app);
}
