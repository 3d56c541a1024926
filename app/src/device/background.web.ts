/** A closed tab runs nothing. */
export function defineBackgroundWork(_work: () => Promise<void>): void {}
