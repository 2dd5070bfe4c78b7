import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { useAction } from "../../hooks/action";
import { createShareLink } from "../../hooks/invites";
import { toast } from "../../utils/toast";
import { Button } from "../Button";
import { Field } from "../Field";
import { Sheet } from "../Sheet";

/** `target` is `{ type, id, title }`. */
export function InviteSheet({ target, isOpen, onClose }) {
    const [link, setLink] = useState();
    const [create, isCreating] = useAction(async () => setLink(await createShareLink(target)));
    const [copy] = useAction(async (url) => {
        await Clipboard.setStringAsync(url);
        toast.success("Link copied");
    });
    return (
        <Sheet title={`Invite to ${target.title}`} isOpen={isOpen} onClose={onClose}>
            {link ? (
                <>
                    <Field
                        label="Share link"
                        value={link.url}
                        readOnly
                        selectTextOnFocus
                        hint="Anyone who holds it can join, for 14 days."
                    />
                    <Button label="Copy link" icon="copy-outline" onPress={() => copy(link.url)} />
                </>
            ) : (
                <Button label="Create link" icon="link" isBusy={isCreating} onPress={create} />
            )}
        </Sheet>
    );
}
