import { randomUUID } from "node:crypto";
import { inHours } from "./scenes.js";

/*
 * Every route and socket event, with the least standing that it takes and a call that is valid in a scene of
 * `furnish.js`. The access test and the benchmark both run it, and the test fails when a row is missing.
 * The rows can be run from top to bottom: whatever uses something up comes after all that need it.
 */

export const STANDINGS = ["signedOut", "signedIn", "sees", "joined", "organizes", "owns"];

const onScope = ({ scope }) => ({ scope_type: scope.type, scope_id: scope.id });
const onTarget = ({ scope }) => ({ target_type: scope.type, target_id: scope.id });
const anEvent = () => ({ title: "Quiz", starts_at: inHours(50), ends_at: inHours(51), tz: "UTC" });
const newAddress = () => `${randomUUID()}@example.org`;
const barred = { removed: "removed", removedFromEvent: "removed" };

/** `on` is the kind of item that a row is about, if not both. `except` gives some people's own refusal. */
const row = (route, needs, body, options) => {
    const on = { groups: "group", events: "event" }[/ \/(\w+)\/:id/.exec(route)?.[1]];
    return { route, needs, body, on, ...options };
};
const inBoth = (route, ...rest) =>
    ["groups", "events"].map((items) => row(route.replace("*", items), ...rest));
const own = (route, body, options) => row(route, "signedIn", body, { isOwn: true, ...options });
const open = (route, body, options) => row(route, "signedOut", body, { isOwn: true, ...options });

export const ROUTE_TABLE = [
    open("GET /health"),
    open("GET /openapi.json"),
    open("POST /auth/sign-up", () => ({ display_name: "New", email: newAddress(), password: "long enough" })),
    open("POST /auth/sign-in", () => ({ email: newAddress(), password: "unknown" }), {
        gives: "wrong_credentials",
    }),
    open("POST /auth/code", () => ({ email: newAddress() })),
    open("POST /auth/code/verify", () => ({ email: newAddress(), code: "000000" }), {
        gives: "wrong_credentials",
    }),
    open("GET /unsubscribe/:token"),
    open("POST /unsubscribe/:token"),

    own("GET /me"),
    own("PATCH /me", () => ({ share_email: true })),
    own("PUT /me/password", () => ({ password: "long enough" })),
    own("PUT /me/avatar", ({ picture }) => picture),
    own("DELETE /me/avatar"),
    own("GET /me/deletion"),
    own("GET /me/notify-prefs"),
    own("PATCH /me/notify-prefs", () => ({ nudge: true })),
    own("PUT /me/device", () => ({ token: randomUUID(), platform: "ios" })),
    own("GET /home"),
    own("GET /events"),
    own("GET /discover/events"),
    own("GET /discover/groups"),
    own("GET /reminders"),
    own("GET /threads"),
    own("GET /notices"),
    // The notice is the bystander's.
    own("POST /notices/:id/read", undefined, { gives: "not_found" }),
    own("POST /notices/read"),
    own("POST /groups", () => ({ name: "Choir" })),
    own("POST /events", anEvent),
    own("POST /threads/direct", ({ bystander }) => ({ user_id: bystander.id }), {
        except: { outsider: "not_found", invitee: "not_found", removed: "not_found" },
    }),

    ...inBoth("GET /*/:id", "sees"),
    ...inBoth("PATCH /*/:id", "organizes", () => ({ description: "Edited" })),
    ...inBoth("GET /*/:id/reach", "organizes"),
    row("GET /groups/:id/events", "sees"),
    row("GET /groups/:id/members", "joined"),
    row("POST /groups/:id/join", "sees", undefined, { except: { removed: "removed" } }),
    row("POST /events", "joined", ({ scope }) => ({ ...anEvent(), group_id: scope.id }), { on: "group" }),
    row("GET /images/:id", "sees", undefined, { on: "group" }),
    row("PUT /groups/:id/cover", "organizes", ({ picture }) => picture),
    row("DELETE /groups/:id/cover", "organizes"),

    row("PUT /events/:id/rsvp", "sees", () => ({ status: "maybe" }), { except: barred }),
    row("GET /events/:id/calendar.ics", "sees"),
    row("GET /events/:id/attendees", "joined"),
    row("GET /events/:id/unanswered", "organizes"),
    row("GET /events/:id/export", "organizes"),
    row("POST /events/:id/nudge", "organizes"),
    row("POST /events/:id/attendees/:user_id/front", "organizes"),
    row("PATCH /events/:id/attendees/:user_id", "organizes", () => ({ checked_in: true })),

    row("POST /invites", "organizes", (scene) => ({ ...onTarget(scene), link: true })),
    row("POST /invites", "organizes", (scene) => ({ ...onTarget(scene), emails: [newAddress()] })),
    ...inBoth("GET /*/:id/invites", "organizes"),
    ...inBoth("GET /*/:id/share-links", "organizes"),
    // A share link's code is all that these three ask for.
    row("GET /invites/:code", "signedOut"),
    row("POST /invites/:code/decline", "signedIn"),
    row("POST /invites/:code/accept", "signedIn", undefined, { isBarredToRemoved: true }),
    ...inBoth("POST /*/:id/invites/:invite_id/renew", "organizes"),
    ...inBoth("DELETE /*/:id/invites/:invite_id", "organizes"),
    row("DELETE /invites/:code", "organizes", undefined, { isKnownToExist: true }),

    row("GET /threads/:id", "joined"),
    row("GET /threads/:id/messages", "joined"),
    row("SOCKET message:send", "joined", ({ scope }) => ({
        thread_id: scope.id,
        client_id: randomUUID(),
        body: "Hi",
    })),
    row("SOCKET thread:read", "joined", ({ scope }) => ({ thread_id: scope.id })),
    row("DELETE /messages/:id", "organizes", undefined, { isHiddenUntilJoined: true }),

    ...inBoth("GET /*/:id/polls", "joined"),
    row("POST /polls", "organizes", (scene) => ({
        ...onScope(scene),
        question: "When?",
        options: ["Now", "Later"],
    })),
    row("GET /polls/:id", "joined"),
    row("PUT /polls/:id/vote", "joined", () => ({ option_index: 1 })),
    row("POST /polls/:id/close", "organizes"),
    row("DELETE /polls/:id", "organizes"),

    ...inBoth("GET /*/:id/task-lists", "joined"),
    row("POST /task-lists", "organizes", (scene) => ({ ...onScope(scene), title: "Kit" })),
    row("GET /task-lists/:id", "joined"),
    row("GET /task-lists/:id/assignees", "organizes"),
    row("PATCH /task-lists/:id", "organizes", () => ({ title: "Food" })),
    row("POST /task-lists/:id/tasks", "organizes", () => ({ title: "Bibs" })),
    row("PATCH /tasks/:id", "organizes", () => ({ done: true })),
    row("DELETE /tasks/:id", "organizes"),
    row("DELETE /task-lists/:id", "organizes"),

    row("DELETE /events/:id/attendees/:user_id", "organizes"),
    row("PATCH /groups/:id/members/:user_id", "owns", () => ({ role: "admin" })),
    row("DELETE /groups/:id/members/:user_id", "organizes"),
    ...inBoth("GET /*/:id/removals", "organizes"),
    ...inBoth("DELETE /*/:id/removals/:user_id", "organizes"),
    row("POST /events/:id/cancel", "organizes"),
    row("DELETE /groups/:id", "owns"),
    own("POST /auth/sign-out", undefined, { endsSession: true }),
    own("DELETE /me", undefined, { endsSession: true, except: { owner: "last_owner" } }),
];

/** The row's call in a scene, as `{ method, path, body }`. For a socket event, the path is its name. */
export function callFor({ route, body }, scene) {
    const [method, pattern] = route.split(" ");
    const fill = (_, name) => scene.ids[name === "id" ? pattern.split("/")[1] : name];
    return { method, path: pattern.replace(/(?<=\/):(\w+)/g, fill), body: body?.(scene) };
}
