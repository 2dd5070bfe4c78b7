import { useState } from "react";
import { homeReply } from "../../contract/home";
import { eventsReply } from "./events";
import { usePagedList, useResource } from "./resource";

export const useHome = () => useResource("/home", homeReply);

/** Home brings the first events. Scrolling past them switches to the paged list. */
export function useComingEvents() {
    const home = useHome();
    const [isPaging, setPaging] = useState(false);
    const paged = usePagedList(isPaging ? "/events?when=upcoming" : null, eventsReply);
    return {
        items: paged.items ?? home.data?.events,
        error: home.error,
        reload: () => Promise.all([home.reload(), paged.reload()]),
        loadMore: () => (isPaging ? paged.loadMore() : setPaging(Boolean(home.data?.next))),
    };
}
