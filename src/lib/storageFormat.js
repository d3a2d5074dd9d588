// Metro does not tree-shake, and the default entry point bundles every one of zod's locales.
import { z } from 'zod/v3';

import { mapProfileKinds } from '@/lib/profile';

const FORMAT_VERSION = 1;

const timestampSchema = z.string().datetime();
const itemSchema = z.object({ key: z.string(), label: z.string() });
const valueItemsSchema = z.array(itemSchema.extend({ value: z.string() }));
const addressItemsSchema = z.array(
  itemSchema.extend({
    street: z.string(),
    city: z.string(),
    region: z.string(),
    postalCode: z.string(),
    country: z.string(),
  }),
);

const snapshotSchema = z.object({
  id: z.string(),
  givenName: z.string(),
  middleName: z.string(),
  familyName: z.string(),
  prefix: z.string(),
  suffix: z.string(),
  company: z.string(),
  department: z.string(),
  jobTitle: z.string(),
  phones: valueItemsSchema,
  emails: valueItemsSchema,
  addresses: addressItemsSchema,
  urls: valueItemsSchema,
  fetchedAt: timestampSchema,
});

function createProfileSchema(kind) {
  return z.object({
    kind: z.literal(kind),
    includeName: z.boolean(),
    includeCompany: z.boolean(),
    includeDepartment: z.boolean(),
    includeJobTitle: z.boolean(),
    phoneKeys: z.array(z.string()),
    emailKeys: z.array(z.string()),
    addressKeys: z.array(z.string()),
    urlKeys: z.array(z.string()),
    updatedAt: timestampSchema,
  });
}

export const contactRecordSchema = z.object({
  snapshot: snapshotSchema.nullable(),
  profiles: z.object(mapProfileKinds(createProfileSchema)),
  settings: z.object({ locale: z.string(), selectedContactId: z.string().nullable() }),
});

export const syncRecordSchema = z.object({
  sentAt: timestampSchema.nullable(),
  sentHashes: z.record(z.string()),
  ackedSentAt: timestampSchema.nullable(),
  ackedHashes: z.record(z.string()),
});

export class NewerFormatError extends Error {}

export function serializeRecord(record) {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

/** Parses the stored `json`, and throws unless it is a valid record of this format version. */
export function parseRecord(json, schema) {
  const { version, ...record } = JSON.parse(json);
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`version is ${version}; this release reads ${FORMAT_VERSION}`);
  }
  z.literal(FORMAT_VERSION).parse(version);
  return schema.parse(record);
}
