import { useController, useFormState } from "react-hook-form";
import { useIsOnline } from "../context/connection";
import { useAnnouncement } from "../hooks/announcement";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Field } from "./Field";
import { Footer } from "./Screen";

/** A text field of a react-hook-form. */
export function FormField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;
    return (
        <Field
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

/** A refusal that belongs to no field. */
export function FormError({ control }) {
    const message = useFormState({ control }).errors.root?.message;
    useAnnouncement(message);
    return message ? <Banner tone="danger" message={message} /> : null;
}

/** A form screen's footer: any children, the refusal, and the button, which waits for a connection. */
export function FormFooter({ control, children, ...button }) {
    const isOnline = useIsOnline();
    return (
        <Footer>
            {children}
            <FormError control={control} />
            <Button size="large" disabled={!isOnline} {...button} />
        </Footer>
    );
}
