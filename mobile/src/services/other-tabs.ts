/** Calls back with the key of each stored value that another tab changes. A phone has no others. */
export const watchOtherTabs: (onChange: (key: string) => void) => () => void = () => () =>
  undefined;
