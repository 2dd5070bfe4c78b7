import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { profileInput } from "../../../contract/accounts";
import { saveAvatar, saveProfile } from "../../hooks/account";
import { useSubmit } from "../../hooks/form";
import { toast } from "../../utils/toast";
import { Button } from "../Button";
import { FormError } from "../Form";
import { PictureField } from "../images/PictureField";
import { NameField, PhoneField } from "./fields";

const valuesOf = ({ display_name, phone }) => ({ display_name, phone: phone ?? "" });

/** A photo is saved as soon as it is chosen. Save appears once the name or phone has changed. */
export function ProfileForm({ me }) {
    const form = useForm({
        values: valuesOf(me),
        // An edit on another device does not wipe what is being typed here.
        resetOptions: { keepDirtyValues: true },
        resolver: zodResolver(profileInput),
    });
    const { isDirty } = useFormState({ control: form.control });
    const [submit, isBusy] = useSubmit(form, async (changes) => {
        form.reset(valuesOf(await saveProfile(changes)), { keepDirtyValues: false });
        toast.success("Saved.");
    });

    const field = { control: form.control, onSubmitEditing: submit };
    return (
        <>
            <PictureField kind="avatar" url={me.avatar_url} onChange={saveAvatar} />
            <NameField {...field} />
            <PhoneField {...field} />
            <FormError control={form.control} />
            {isDirty && <Button label="Save" isBusy={isBusy} onPress={submit} />}
        </>
    );
}
