/** On a phone, Return makes a new line, and the field grows by itself. */
export const composerProps = () => ({});
