/** Forbids caching, and sends the `Date` that phones correct their clocks with. */
export function setCommonHeaders(clock) {
  return (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Date', new Date(clock.now()).toUTCString());
    next();
  };
}
