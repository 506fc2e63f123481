package server

import (
	"encoding/json"

	fastjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, because encoding dominates the cost of a read.
// Requests are untrusted, so the standard library decodes them.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error)       { return fastjson.Marshal(value) }
func (jsonCodec) Unmarshal(data []byte, target any) error { return json.Unmarshal(data, target) }

// The codec is process-wide and must be set before any goroutine uses it.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
