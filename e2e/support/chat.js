import { createGroup } from "../../server/testing/scenes.js";
import { button, field } from "./test.js";

export async function groupOfTwo(server) {
    const [ana, ben] = [await server.person("Ana"), await server.person("Ben")];
    return { ana, ben, group: await createGroup(ana, [ben]) };
}

export async function send(page, body) {
    await field(page, "Message").fill(body);
    await button(page, "Send").click();
}

/** Exactly these words, in the open chat. */
export const said = (page, words) => page.getByRole("log").getByText(words, { exact: true });
