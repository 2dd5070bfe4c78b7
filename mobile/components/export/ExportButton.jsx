import { SPREADSHEET } from "../../../contract/files";
import { useAction } from "../../hooks/action";
import { openEventFile } from "../../utils/eventFile";
import { Button } from "../Button";

export function ExportButton({ event, className }) {
    const [exportList, isBusy] = useAction(() => openEventFile(event, SPREADSHEET));
    return (
        <Button
            label="Export to Excel"
            icon="download-outline"
            className={className}
            isBusy={isBusy}
            onPress={exportList}
        />
    );
}
