import { DefaultNamingStrategy } from 'typeorm';

export const convertToSnakeCase = (name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Maps camelCase entity properties to snake_case columns. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  columnName(propertyName) {
    return convertToSnakeCase(propertyName);
  }
}
