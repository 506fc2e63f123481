package server

import (
	"encoding/json"
	"io"

	fastjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, because encoding dominates the cost of a read.
// Requests are untrusted, so the standard library decodes them.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error)       { return fastjson.Marshal(value) }
func (jsonCodec) Unmarshal(data []byte, target any) error { return json.Unmarshal(data, target) }

// MarshalWrite saves Marshal's copy of the output.
func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return fastjson.NewEncoder(writer).Encode(value)
}

func (c jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return c.Unmarshal(data, target)
}

// The codec is process-wide and must be set before any goroutine uses it.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
