/** A failure that the user can put right. Its message is one line that says how. */
export class Remedy extends Error {}
