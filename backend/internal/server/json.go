package server

import (
	"io"

	fastjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, because encoding dominates the cost of a read.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error) { return fastjson.Marshal(value) }

// MarshalWrite saves Marshal's copy of the output.
func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return fastjson.NewEncoder(writer).Encode(value)
}

// The codec is process-wide and must be set before any goroutine uses it.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
