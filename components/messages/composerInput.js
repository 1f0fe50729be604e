/** On a phone, Return adds a line and the input grows by itself. */
export const getPlatformInputProps = () => ({});
