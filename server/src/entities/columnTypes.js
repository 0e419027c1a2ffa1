export const UUID = { type: 'uuid' };
export const PRIMARY_UUID = { ...UUID, primary: true };
export const TEXT = { type: 'text' };
export const BOOLEAN = { type: 'boolean' };
export const HASH = { type: 'bytea' };

/** A timestamptz column, mapped to epoch milliseconds as `@sifon/rules` expects. */
export const INSTANT = {
  type: 'timestamptz',
  transformer: {
    from: (date) => date?.getTime() ?? null,
    to: (value) => (typeof value === 'number' ? new Date(value) : value),
  },
};

export const allowNull = (column) => ({ ...column, nullable: true });
