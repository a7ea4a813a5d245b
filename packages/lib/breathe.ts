/** Lets the screen draw and answer touches in the middle of long work. */
export function breathe(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, 0));
}
