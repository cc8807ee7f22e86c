/** A phone has all of its code at hand, so nothing waits. */
export { Background as AfterStart } from "./Background";
