import { profileInput, sessionReply, signInInput, signUpInput, userReply } from "../../contract/accounts.js";
import { Refusal } from "../../contract/errors.js";
import { done } from "../../contract/fields.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { endSessions, openSession } from "./sessions.js";
import { createUser, findUser, findUserByEmail, presentUser, updateUser } from "./users.js";

const signedIn = async (tx, user) => ({ token: await openSession(tx, user.id), user: presentUser(user) });

export default async function accountRoutes(app) {
    const { read, write } = app.store;

    app.post(
        "/auth/sign-up",
        { config: { public: true }, schema: { body: signUpInput, response: { 200: sessionReply } } },
        async ({ body }) => {
            const password_hash = await hashPassword(body.password);
            return write(async (tx) => signedIn(tx, await createUser(tx, { ...body, password_hash })));
        },
    );

    app.post(
        "/auth/sign-in",
        { config: { public: true }, schema: { body: signInInput, response: { 200: sessionReply } } },
        async ({ body }) => {
            const user = await findUserByEmail(read(), body.email);
            if (!(await passwordMatches(user?.password_hash, body.password))) {
                throw new Refusal("wrong_credentials");
            }
            return write((tx) => signedIn(tx, user));
        },
    );

    app.post("/auth/sign-out", { schema: { response: { 200: done } } }, async ({ userId, sessionHash }) => {
        await write((tx) => endSessions(tx, userId, { only: sessionHash }));
        return {};
    });

    app.get("/me", { schema: { response: { 200: userReply } } }, async ({ userId }) =>
        presentUser(await findUser(read(), userId)),
    );

    app.patch("/me", { schema: { body: profileInput, response: { 200: userReply } } }, ({ body, userId }) =>
        write(async (tx) => presentUser(await updateUser(tx, userId, body))),
    );
}
