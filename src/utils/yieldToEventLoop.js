/** Lets a pending render reach the screen before long synchronous work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
