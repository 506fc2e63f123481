// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	DatabaseURL         string         `env:"DATABASE_URL,notEmpty"`
	JWTSecret           string         `env:"JWT_SECRET,notEmpty"`
	HTTPAddr            string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	MetricsAddr         string         `env:"METRICS_ADDR"`
	SMTPURL             string         `env:"SMTP_URL"`
	MailFrom            string         `env:"MAIL_FROM"`
	UploadDir           string         `env:"UPLOAD_DIR" envDefault:"./uploads"`
	PushGatewayURL      string         `env:"PUSH_GATEWAY_URL"`
	PushIOSTopic        string         `env:"PUSH_IOS_TOPIC" envDefault:"app.daymark"`
	TrustedProxies      []netip.Prefix `env:"TRUSTED_PROXIES"`
	AuthRateLimitPerMin int            `env:"AUTH_RATE_LIMIT_PER_MIN" envDefault:"60"`
}

// Parse reads and validates the settings in environment, which maps variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(config.JWTSecret), minSecretBytes)
	}
	if config.AuthRateLimitPerMin < 1 {
		return Config{}, fmt.Errorf("AUTH_RATE_LIMIT_PER_MIN is %d; the minimum is 1", config.AuthRateLimitPerMin)
	}
	return config, nil
}
