export const OFFICE_ROWS = [];
