export const PREVIEW_PORT = 8082;

/** Where browser tests find the exported preview. */
export const TEST_PREVIEW_PORT = 8083;
