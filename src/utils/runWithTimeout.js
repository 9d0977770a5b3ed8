export class TimeoutError extends Error {
  constructor(timeoutMs) {
    super(`Operation exceeded timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Runs `operation(signal)`. After `timeoutMs`, rejects with TimeoutError and aborts the signal. */
export async function runWithTimeout(operation, timeoutMs) {
  const controller = new AbortController();
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timerId);
  }
}
