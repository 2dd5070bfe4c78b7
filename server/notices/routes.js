import { pageOf, pageQuery } from "../../contract/fields.js";
import { noticeReply } from "../../contract/notices.js";
import { listNotices } from "./views.js";

export default async function noticeRoutes(app) {
    const { read } = app.store;

    app.get(
        "/notices",
        { schema: { querystring: pageQuery, response: { 200: pageOf(noticeReply) } } },
        ({ query, userId }) => listNotices(read(), userId, query),
    );
}
