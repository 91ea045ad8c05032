/** The API's text limits, for a field's `maxLength`. A test compares them with the OpenAPI document. */
export const MAX_LENGTH = { name: 100, title: 300, longText: 10_000, email: 254, comment: 2000 } as const;
