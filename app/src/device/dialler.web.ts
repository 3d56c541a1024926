/** In this tab, since a new one would stay behind, blank. */
export const openDialler = async (address: string): Promise<unknown> =>
  window.open(address, '_self');
