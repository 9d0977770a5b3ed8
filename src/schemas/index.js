import Ajv from 'ajv';

import chemical from './chemical.schema.json';
import common from './common.schema.json';
import insight from './insight.schema.json';
import maintenanceTask from './maintenanceTask.schema.json';
import pool from './pool.schema.json';
import pumpPlan from './pumpPlan.schema.json';
import recommendation from './recommendation.schema.json';
import settings from './settings.schema.json';
import testResult from './testResult.schema.json';
import treatment from './treatment.schema.json';
import weatherCache from './weatherCache.schema.json';

const COLLECTION_SCHEMAS = {
  pools: pool,
  tests: testResult,
  recommendations: recommendation,
  treatments: treatment,
  chemicals: chemical,
  tasks: maintenanceTask,
  pumpPlans: pumpPlan,
  weatherCaches: weatherCache,
  insights: insight,
};
const SCHEMAS = { ...COLLECTION_SCHEMAS, settings };

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS);

const ajv = new Ajv({
  schemas: [common],
  // The unit tests validate the schemas; compiling the meta-schema would delay the first save.
  validateSchema: false,
  formats: {
    // Timestamps are compared as strings, which requires the exact form of Date.toISOString.
    timestamp: (text) => text.length === 24 && new Date(text).toJSON() === text,
    'date-key': (text) => new Date(text).toJSON() === `${text}T00:00:00.000Z`,
  },
});

/** Returns the schema of each field of a collection's records, limits included. */
export function getFieldSchemas(schemaName) {
  return SCHEMAS[schemaName].properties;
}

/** Returns the first violation as text, or null. Ajv compiles each schema on its first use. */
export function findSchemaViolation(schemaName, record) {
  if (ajv.validate(SCHEMAS[schemaName], record)) return null;
  const [{ instancePath, message }] = ajv.errors;
  return `${instancePath.slice(1)} ${message}`.trim();
}
