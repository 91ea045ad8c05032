# Read by openapi-typescript.
apis:
  councilbook:
    root: server/openapi.json
    x-openapi-ts:
      output: src/lib/api/schema.generated.ts
