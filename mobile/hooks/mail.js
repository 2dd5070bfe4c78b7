import { subscriptionReply } from "../../contract/unsubscribe";
import { api } from "../utils/api";
import { remember } from "../utils/cache";
import { useResource } from "./resource";

/** False when the server has no SMTP settings. True until that is known. */
export const useSendsMail = () => useResource("/health").data?.sends_mail ?? true;

const pathOf = (token) => `/unsubscribe/${encodeURIComponent(token)}`;

export const useSubscription = (token) => useResource(pathOf(token), subscriptionReply);

export const unsubscribe = async (token) =>
    remember(pathOf(token), await api.post(pathOf(token), undefined, subscriptionReply));
