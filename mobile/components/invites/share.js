import { Share } from "react-native";

export const canShare = true;

/** Android's share sheet takes no `url`, so the link goes in the message. */
export const shareInvite = (words, url) => Share.share({ message: `${words}: ${url}` });
