package harness

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"syscall"
	"time"

	"daymark/backend/internal/api"
)

const startTimeout = 30 * time.Second

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// Deployment is a built binary and the settings that its replicas share.
type Deployment struct {
	workDirectory, binaryPath, jwtSecret string
}

// BuildDeployment builds the binary into workDirectory, which also receives the logs and the uploads.
func BuildDeployment(ctx context.Context, workDirectory string) (*Deployment, error) {
	d := &Deployment{workDirectory: workDirectory, binaryPath: filepath.Join(workDirectory, "daymark"), jwtSecret: rand.Text() + rand.Text()}
	_, err := RunCommand(ctx, "go", "build", "-o", d.binaryPath, "daymark/backend/cmd/daymark")
	return d, err
}

// Server is the production binary in a child process.
type Server struct {
	URL     string
	command *exec.Cmd
}

// StartServer starts a replica on a free loopback port, without mail, push or metrics.
func (d *Deployment) StartServer(ctx context.Context, databaseURL string) (*Server, error) {
	logFile, err := os.CreateTemp(d.workDirectory, "server-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	s := &Server{command: exec.CommandContext(ctx, d.binaryPath, "serve")}
	s.command.Stdout, s.command.Stderr = logFile, logFile
	s.command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "JWT_SECRET="+d.jwtSecret,
		"UPLOAD_DIR="+filepath.Join(d.workDirectory, "uploads"), "HTTP_ADDR=127.0.0.1:0",
		"SMTP_URL=", "PUSH_GATEWAY_URL=", "METRICS_ADDR=", "AUTH_RATE_LIMIT_PER_MIN=1000000")
	if err := s.command.Start(); err != nil {
		return nil, err
	}
	if s.URL, err = waitForURL(ctx, logFile.Name()); err != nil {
		s.StopProcess()
		return nil, err
	}
	return s, nil
}

func waitForURL(ctx context.Context, logPath string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		content, err := os.ReadFile(logPath)
		if err != nil {
			return "", err
		}
		if match := listeningPattern.FindSubmatch(content); match != nil {
			return "http://" + string(match[1]), nil
		}
		if ctx.Err() != nil {
			return "", fmt.Errorf("wait for the server to listen: %w: %s", ctx.Err(), content)
		}
		time.Sleep(50 * time.Millisecond)
	}
}

// StopProcess sends SIGTERM and waits. It ignores errors, because an interrupt may have ended the process already.
func (s *Server) StopProcess() {
	_ = s.command.Process.Signal(syscall.SIGTERM)
	_ = s.command.Wait()
}

// KillProcess sends SIGKILL and waits for the process to exit.
func (s *Server) KillProcess() error {
	if err := s.command.Process.Kill(); err != nil {
		return err
	}
	_ = s.command.Wait() // It reports the signal as an error.
	return nil
}

// MeasureResidentMiB returns the resident set size of the process.
func (s *Server) MeasureResidentMiB(ctx context.Context) (int, error) {
	output, err := RunCommand(ctx, "ps", "-o", "rss=", "-p", strconv.Itoa(s.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	residentKiB, err := strconv.Atoi(strings.TrimSpace(output))
	return residentKiB / 1024, err
}

// FetchToken signs in as email.
func (s *Server) FetchToken(ctx context.Context, email, password string) (string, error) {
	body, err := json.Marshal(api.LoginInput{Email: email, Password: password})
	if err != nil {
		return "", err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.URL+"/auth/login", bytes.NewReader(body))
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("login of %s returned %s", email, response.Status)
	}
	var session api.AuthSession
	err = json.NewDecoder(response.Body).Decode(&session)
	return session.Token, err
}
