package auth

import (
	"crypto/rand"
	"strings"
)

// codeAlphabet omits 0, O, 1 and I. Its length divides 256, so every character is equally likely.
const (
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 8
)

var codeSeparators = strings.NewReplacer(" ", "", "-", "")

// generateCode returns a random invite or reset code.
func generateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}

func normaliseCode(code string) string {
	return strings.ToUpper(codeSeparators.Replace(strings.TrimSpace(code)))
}
