package server

import (
	"encoding/json"
	"io"
)

// Unmarshal uses the standard library, because requests are untrusted.
func (jsonCodec) Unmarshal(data []byte, target any) error { return json.Unmarshal(data, target) }

func (c jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return c.Unmarshal(data, target)
}
