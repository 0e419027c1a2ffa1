import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { REASON_STATUS } from '@sifon/rules';

const ROOT_URL = new URL('../../', import.meta.url);

const readText = (path) => readFileSync(new URL(path, ROOT_URL), 'utf8');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const readLocale = (language) =>
  new Map(flattenMessages(JSON.parse(readText(`locales/${language}.json`))));

function readSources(directory) {
  return readdirSync(new URL(directory, ROOT_URL), { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .map((path) => readText(`${directory}/${path}`));
}

const dutch = readLocale('nl');
const french = readLocale('fr');
const sourceText = ['src', 'rules/src'].flatMap(readSources).join('\n');
const baseKeys = new Set([...dutch.keys()].map((key) => key.replace(/_(one|other|dated)$/, '')));

test('Dutch and French have the same keys', () => {
  assert.deepEqual([...french.keys()], [...dutch.keys()]);
});

test('a message has the same placeholders in both languages', () => {
  const listPlaceholders = (message) => new Set(message.match(/\{\{.+?\}\}/g));
  for (const [key, message] of dutch) {
    assert.deepEqual(listPlaceholders(french.get(key)), listPlaceholders(message), key);
  }
});

test('every reason that the server can give has its own words in both languages', () => {
  const reasons = Object.keys(REASON_STATUS);
  for (const locale of [dutch, french]) {
    const messages = reasons.map((reason) => locale.get(`reasons.${reason}`)).filter(Boolean);
    assert.equal(new Set(messages).size, reasons.length);
  }
});

test('every key that the source names exists', () => {
  const namedKeys = [...sourceText.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);
  assert.deepEqual(
    namedKeys.filter((key) => !baseKeys.has(key)),
    [],
  );
});

test('every key is named in the source, literally or by a template', () => {
  const templates = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`),
  );
  const isUsed = (key) =>
    sourceText.includes(`'${key}'`) || templates.some((template) => template.test(key));
  assert.deepEqual(
    [...baseKeys].filter((key) => !isUsed(key)),
    [],
  );
});
