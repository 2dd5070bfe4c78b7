/** { invites }: Home's invite cards. */
export function PendingInvites() {
    return null;
}
