version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/internal/testenv/**']
          deny:
            - pkg: dogear/server/dev
              desc: development tooling stays out of the production binary
            - pkg: dogear/server/internal/testenv
              desc: only tests use the test environment
            - pkg: dogear/server/internal/propertytest
              desc: only tests check properties
            - pkg: dogear/server/internal/validationcases
              desc: only tests read the validation cases
        features:
          files: ['$all', '!**/internal/api/**', '!**/internal/pages/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only the HTTP layer uses Gin
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - goimports
  settings:
    goimports:
      local-prefixes: [dogear/server]
