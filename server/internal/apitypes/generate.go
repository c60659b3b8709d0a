// Package apitypes holds the models of openapi.yaml. It does not depend on Gin.
package apitypes

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
