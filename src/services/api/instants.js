// The API writes instants as ISO 8601, the app as epoch milliseconds. Their keys end in "At".
function mapInstants(value, convert) {
  if (Array.isArray(value)) {
    return value.map((item) => mapInstants(item, convert));
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      key.endsWith('At') && item !== null ? convert(item) : mapInstants(item, convert),
    ]),
  );
}

export const parseInstants = (body) => mapInstants(body, Date.parse);

export const serializeInstants = (payload) =>
  mapInstants(payload, (instant) => new Date(instant).toISOString());
