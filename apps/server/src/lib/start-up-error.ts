/** A reason not to start that the operator can fix. Its message is shown with no stack. */
export class StartUpError extends Error {}
