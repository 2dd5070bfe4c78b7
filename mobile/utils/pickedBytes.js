import { File } from "expo-file-system";

export const bytesOf = (asset) => new File(asset.uri).bytes();
