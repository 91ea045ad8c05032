# Read by openapi-typescript.
apis:
  councilbook:
    root: server/openapi.json
    x-openapi-ts:
      output: src/lib/api/schema.generated.ts
      default-non-nullable: false
      root-types: true
      root-types-no-schema-prefix: true
