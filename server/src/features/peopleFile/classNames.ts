/** What makes two names one class: case, accents and spaces do not matter, and punctuation does. */
export const classKey = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '');
