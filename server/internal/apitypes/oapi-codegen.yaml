package: apitypes
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # WebSocket frames are schemas that no path refers to.
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [ISBN]
