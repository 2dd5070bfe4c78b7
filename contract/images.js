import * as z from "zod";

export const IMAGE_LIMITS = { bytes: 20 * 1024 * 1024, pixels: 64_000_000 };

export const IMAGE_TOO_HEAVY = `Choose a picture of at most ${IMAGE_LIMITS.bytes / 1024 / 1024} MB.`;

export const NOT_A_PICTURE = "That is not a picture. Choose a JPEG, PNG, WebP or GIF.";

/** The width and height that each kind is cut to. */
export const IMAGE_SIZES = { avatar: [384, 384], cover: [1280, 640] };

export const imageReply = z.object({ url: z.string().nullable() });
