export const TEST_ROWS = [];
