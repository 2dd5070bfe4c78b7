/** No props. On the Event screen after answering. */
export function ConfirmAddressPrompt() {
    return null;
}
