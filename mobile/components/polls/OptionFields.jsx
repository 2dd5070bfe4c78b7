import { useFieldArray } from "react-hook-form";
import { POLL_LIMITS } from "../../../contract/polls";
import { Button } from "../Button";
import { FormField } from "../Form";
import { Icon } from "../Icon";
import { Tap } from "../Tap";

export const BLANK_OPTION = { words: "" };

/** The form's `options`, each as `{ words }`, because a field array holds only objects. */
export function OptionFields({ control }) {
    const { fields, append, remove } = useFieldArray({ control, name: "options" });
    const removeButton = (index) => (
        <Tap
            label={`Remove option ${index + 1}`}
            onPress={() => remove(index)}
            className="size-12 items-center justify-center"
        >
            <Icon name="close" tone="muted" />
        </Tap>
    );
    return (
        <>
            {fields.map(({ id }, index) => (
                <FormField
                    key={id}
                    control={control}
                    name={`options.${index}.words`}
                    label={`Option ${index + 1}`}
                    after={fields.length > POLL_LIMITS.fewestOptions && removeButton(index)}
                />
            ))}
            {fields.length < POLL_LIMITS.mostOptions && (
                <Button
                    label="Add option"
                    icon="add"
                    kind="outline"
                    size="small"
                    onPress={() => append(BLANK_OPTION)}
                />
            )}
        </>
    );
}
