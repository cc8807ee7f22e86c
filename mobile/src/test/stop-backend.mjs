export default () => globalThis.stopBackend();
