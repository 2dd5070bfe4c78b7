import { useWatch } from "react-hook-form";
import { Banner } from "../Banner";
import { describeConsequences } from "./consequences";
import { editsTo, readValues } from "./eventForm";

/** Says what saving will do. `opened` is the event as the form began, and `event` as it is now. */
export function EditPreview({ control, opened, event }) {
    const { details } = readValues(useWatch({ control }), opened);
    const message = details && describeConsequences(event, editsTo(opened, details));
    return message ? <Banner tone="accent" icon="information-circle-outline" message={message} /> : null;
}
