// Package backend holds the code generation directives of the Daymark server.
package backend

//go:generate go tool -modfile=tools.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools.mod sqlc generate
