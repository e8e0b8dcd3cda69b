// A phone holds all of its app, so a server's upgrade takes nothing away from it.
export const findUpgrade = async (): Promise<(() => void) | null> => null;
