import { readFileSync } from 'node:fs';

import { MAX_LENGTH } from './limits';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;

test.each([
  ['name', 'MemberCreate', 'displayName'],
  ['title', 'MeetingCreate', 'title'],
  ['longText', 'AgendaItemCreate', 'notes'],
  ['comment', 'CommentCreate', 'body'],
] as const)('the %s limit equals that of %s.%s', (limitName, schemaName, fieldName) => {
  expect(MAX_LENGTH[limitName]).toBe(schemas[schemaName].properties[fieldName].maxLength);
});
