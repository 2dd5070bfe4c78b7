import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useSession } from "../context/session";
import { authHeaders } from "../utils/api";
import { serverUrl } from "../utils/serverUrl";

/** Fills its parent with an `avatar_url` or a `cover_url`, which need the session's token. */
export function RemoteImage({ url }) {
    const token = useSession((session) => session.token);
    const source = { uri: serverUrl() + url, headers: authHeaders(token) };
    return <Image source={source} contentFit="cover" accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}
