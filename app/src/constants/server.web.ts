/** The web app talks to the server that served it. */
export const PRESET_SERVER: string | undefined = window.location.origin;
