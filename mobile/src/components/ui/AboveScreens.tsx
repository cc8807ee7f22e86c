/** On a phone, sheets and alerts have windows of their own. */
export { Fragment as AboveScreens } from "react";
