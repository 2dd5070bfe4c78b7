import { sql } from "kysely";

/** Expires the pending invites to `targetIds`, a list or a query: all of them, or only one person's. */
export async function expireInvites(tx, { targetIds, userId }) {
    const expired = await tx.db
        .updateTable("invites")
        .set({ status: "expired" })
        .where("target_id", "in", targetIds)
        .where("status", "=", "pending")
        .$if(Boolean(userId), (invites) =>
            invites.where(
                sql`(user_id = ${userId} or email = (select email from users where id = ${userId}))`,
            ),
        )
        .returning("user_id")
        .execute();
    tx.announce("refresh", expired.map(({ user_id }) => user_id).filter(Boolean));
}

/** Judged from the clock. Access outlives the code, so an accepted invite never expires. */
export const hasExpired = (invite, now) =>
    invite.status === "expired" || (invite.status !== "accepted" && invite.expires_at <= now);
