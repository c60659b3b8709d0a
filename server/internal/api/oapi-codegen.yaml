package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: dogear/server/internal/apitypes
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [ISBN]
