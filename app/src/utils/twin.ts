// Callers are checked against a module's native file, so its `.web` twin must prove that it offers the same.

export type Twin<Native, Web extends Native> = Web;
