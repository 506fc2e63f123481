package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSecretHasNoDefault(t *testing.T) {
	_, err := Parse(map[string]string{"DATABASE_URL": "postgres:///daymark"})

	require.ErrorContains(t, err, "JWT_SECRET")
}

func TestShortSecretIsRefused(t *testing.T) {
	_, err := Parse(map[string]string{"DATABASE_URL": "postgres:///daymark", "JWT_SECRET": strings.Repeat("x", 31)})

	require.ErrorContains(t, err, "the minimum is 32")
}

func TestServerListensOnLoopbackByDefault(t *testing.T) {
	config, err := Parse(map[string]string{"DATABASE_URL": "postgres:///daymark", "JWT_SECRET": strings.Repeat("x", 32)})

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", config.HTTPAddr)
}
