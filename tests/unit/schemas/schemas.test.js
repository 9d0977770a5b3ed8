import Ajv from 'ajv';
import fs from 'node:fs';
import path from 'node:path';

const SCHEMA_DIRECTORY = path.join(__dirname, '../../../src/schemas');
const fileNames = fs.readdirSync(SCHEMA_DIRECTORY).filter((name) => name.endsWith('.schema.json'));

test.each(fileNames)('%s is a valid draft-07 schema', (fileName) => {
  const schema = JSON.parse(fs.readFileSync(path.join(SCHEMA_DIRECTORY, fileName), 'utf8'));

  expect(new Ajv().validateSchema(schema)).toBe(true);
});
