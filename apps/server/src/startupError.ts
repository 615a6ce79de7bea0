/** Something that whoever runs the command must put right. It is printed as a sentence, with no stack. */
export class StartupError extends Error {}
