package api

import (
	"fmt"
	"path"
	"strings"

	"github.com/gin-gonic/gin"
	"go.yaml.in/yaml/v3"

	"dogear/server"
)

// operation is what the middleware needs from openapi.yaml. The zero value is the strictest.
type operation struct {
	isPublic       bool
	isUpload       bool
	hasJSONBody    bool
	requiredFields []string
}

type route struct {
	method  string
	pattern string
}

type operationIndex map[route]operation

func (index operationIndex) find(c *gin.Context) operation {
	return index[route{c.Request.Method, c.FullPath()}]
}

type openAPIDocument struct {
	Paths map[string]map[string]struct {
		Security    *[]any
		RequestBody struct {
			Content map[string]struct {
				Schema struct {
					Ref string `yaml:"$ref"`
				}
			}
		} `yaml:"requestBody"`
	}
	Components struct {
		Schemas map[string]struct{ Required []string }
	}
}

func loadOperations() (operationIndex, error) {
	var document openAPIDocument
	if err := yaml.Unmarshal(server.OpenAPI, &document); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for pathTemplate, methods := range document.Paths {
		for method, definition := range methods {
			jsonBody, hasJSONBody := definition.RequestBody.Content["application/json"]
			_, isUpload := definition.RequestBody.Content["multipart/form-data"]
			index[route{strings.ToUpper(method), toGinPattern.Replace(pathTemplate)}] = operation{
				isPublic:       definition.Security != nil && len(*definition.Security) == 0,
				isUpload:       isUpload,
				hasJSONBody:    hasJSONBody,
				requiredFields: document.Components.Schemas[path.Base(jsonBody.Schema.Ref)].Required,
			}
		}
	}
	return index, nil
}
