package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/text"
)

const (
	gatewayTimeout   = 15 * time.Second
	maxResponseBytes = 64 << 10

	// APNs and FCM refuse a payload over 4 KiB, and a character takes up to 6 bytes of JSON.
	maxTitleLength = 100
	maxBodyLength  = 400

	platformIOS, platformAndroid = 1, 2
)

// unregisteredPattern leaves out BadDeviceToken, which APNs also answers when the gateway uses the wrong environment.
var unregisteredPattern = regexp.MustCompile(`(?i)unregistered|not.?registered|requested entity was not found`)

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGorushSender returns a sender for the gateway at baseURL. iosTopic is the app's bundle identifier.
func NewGorushSender(baseURL, iosTopic string) (Sender, error) {
	address, err := url.Parse(baseURL)
	if err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https") {
		return nil, errors.New("PUSH_GATEWAY_URL is not an http or https URL") // The value may hold a password.
	}
	endpoint := address.JoinPath("api", "push").String()
	client := &http.Client{Timeout: gatewayTimeout}

	return func(ctx context.Context, message Message) error {
		body, err := json.Marshal(map[string]any{"notifications": []any{buildNotification(message, iosTopic)}})
		if err != nil {
			return err
		}
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
		if err != nil {
			return err
		}
		request.Header.Set("Content-Type", "application/json")
		response, err := client.Do(request)
		if err != nil {
			return fmt.Errorf("call push gateway: %w", err)
		}
		defer response.Body.Close()
		return checkResponse(response, message.Platform)
	}, nil
}

func buildNotification(message Message, iosTopic string) map[string]any {
	notification := map[string]any{
		"notif_id": message.ID,
		"tokens":   []string{message.Token},
		"title":    text.Truncate(message.Title, maxTitleLength),
		"message":  text.Truncate(message.Body, maxBodyLength),
	}
	if message.Link != nil {
		notification["data"] = map[string]any{"body": message.Link} // expo-notifications reads only data.body.
	}
	if message.Platform == api.DevicePlatformIos {
		notification["platform"] = platformIOS
		notification["topic"] = iosTopic // On Android, a topic would broadcast the message.
		notification["sound"] = "default"
	} else {
		notification["platform"] = platformAndroid
		notification["priority"] = "high"
		notification["android"] = map[string]any{"notification": map[string]any{"channel_id": "default"}}
	}
	return notification
}

// checkResponse reads the body, because gorush answers 200 to a push that failed or that it skipped.
func checkResponse(response *http.Response, platform api.DevicePlatform) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push gateway returned status %d", response.StatusCode)
	}
	var result gorushResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return fmt.Errorf("decode push gateway response: %w", err)
	}
	for _, entry := range result.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if unregisteredPattern.MatchString(entry.Error) {
			return ErrUnregistered
		}
		return fmt.Errorf("push gateway failed to deliver: %s", entry.Error)
	}
	if result.Counts == 0 {
		return fmt.Errorf("push gateway returned counts=0; platform %s may be disabled in it", platform)
	}
	return nil
}
