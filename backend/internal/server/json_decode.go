package server

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"daymark/backend/internal/platform/apperror"
)

// maxJSONValueCount bounds the memory of a decoded body, in which the 3 bytes of `{},` become a whole struct.
// It is twice the count of the largest valid body, a track batch of 2,000 points.
const maxJSONValueCount = 25_000

var (
	errTooManyValues = apperror.New(http.StatusRequestEntityTooLarge, "too_large",
		fmt.Sprintf("That is too large. The limit is %d values.", maxJSONValueCount))

	// Text that a client has truncated can end in half of a surrogate pair, which is decoded as U+FFFD.
	decodeOptions = jsontext.AllowInvalidUTF8(true)
)

// Unmarshal uses the mirror of encoding/json/v2, which does not import unsafe, because requests are untrusted.
func (jsonCodec) Unmarshal(data []byte, target any) error {
	if err := checkValueCount(data); err != nil {
		return err
	}
	return json.Unmarshal(data, target, decodeOptions)
}

func (c jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return c.Unmarshal(data, target)
}

// checkValueCount returns errTooManyValues if data has more than maxJSONValueCount values at any depth.
func checkValueCount(data []byte) error {
	// Every value but the outermost follows a comma or an opening bracket, so most bodies need no parsing.
	if bytes.Count(data, []byte(","))+bytes.Count(data, []byte("["))+bytes.Count(data, []byte("{")) < maxJSONValueCount {
		return nil
	}
	decoder := jsontext.NewDecoder(bytes.NewBuffer(data), decodeOptions)
	for valueCount := 0; valueCount <= maxJSONValueCount; {
		parentKind, tokenIndex := decoder.StackIndex(decoder.StackDepth())
		token, err := decoder.ReadToken()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		isName := parentKind == '{' && tokenIndex%2 == 0
		if !isName && token.Kind() != ']' && token.Kind() != '}' {
			valueCount++
		}
	}
	return errTooManyValues
}
