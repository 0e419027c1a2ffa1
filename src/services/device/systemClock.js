const systemClock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

export default systemClock;
