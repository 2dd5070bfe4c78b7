export const bytesOf = async (asset) => new Uint8Array(await asset.file.arrayBuffer());
