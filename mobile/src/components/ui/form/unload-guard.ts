/** A phone app is not reloaded, and can't ask before it is closed. */
export const askBeforeUnload: (isUnsaved: () => boolean) => () => void = () => () => undefined;
