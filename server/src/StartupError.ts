/** A missing prerequisite or an invalid setting. Commands print its one-line message without a stack trace. */
export class StartupError extends Error {}
