// Package api holds the types and chi routes that are generated from openapi.yaml.
package api

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
