// Package text shortens user text. Lengths count code points, as the API's limits do.
package text

// Truncate returns at most maxLength code points of value. The last one is an ellipsis when value is longer.
func Truncate(value string, maxLength int) string {
	codePoints := []rune(value)
	if len(codePoints) <= maxLength {
		return value
	}
	return string(codePoints[:maxLength-1]) + "…"
}
