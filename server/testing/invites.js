const typeOf = (item) => ("title" in item ? "event" : "group");

export const pathOf = (item) => `/${typeOf(item)}s/${item.id}`;

/** `whom` is `{ emails }` or `{ group_id }`. */
export const invite = (organizer, item, whom) =>
    organizer.post("/invites", { target_type: typeOf(item), target_id: item.id, ...whom });

/** Invites one address, and gives the code from the mail that it gets. */
export async function inviteByMail(mailbox, organizer, item, address) {
    await invite(organizer, item, { emails: [address] });
    return codeIn(await mailbox.next(address, /invited you/));
}

export const codeIn = (mail) => mail.links[0].split("/").pop();

export const inviteesOf = async (organizer, item) => (await organizer.get(`${pathOf(item)}/invites`)).items;

export const pendingFor = async (person) => (await person.get("/home")).invites;
