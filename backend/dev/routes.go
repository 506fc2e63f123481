package main

import (
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"

	"daymark/backend/dev/standin"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/server"
)

type standIns struct {
	clock  standin.Clock
	mail   standin.Recorder[mail.Message]
	pushes standin.Recorder[push.Message]
}

// install passes in the push recorder and an upload directory, and lets the browser preview open the WebSocket.
func (s *standIns) install(options *server.Options, isScratch bool) {
	options.SendPush = s.pushes.Send
	options.CheckSocketOrigin = isLocalOrigin
	options.Config.UploadDir = "uploads"
	if isScratch {
		options.Config.UploadDir = filepath.Join(os.TempDir(), "daymark-scratch-uploads")
	}
}

func isLocalOrigin(r *http.Request) bool {
	origin, err := url.Parse(r.Header.Get("Origin"))
	if err != nil {
		return false
	}
	return origin.Host == "" || origin.Host == r.Host || origin.Hostname() == "localhost" || origin.Hostname() == "127.0.0.1"
}

// newDevRouter serves the API beside the routes that control the stand-ins, and lets the browser preview call both.
func newDevRouter(apiHandler http.Handler, standIns *standIns) http.Handler {
	router := chi.NewRouter()
	router.Use(cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         3600,
	}))
	router.Put("/dev/clock", func(w http.ResponseWriter, r *http.Request) {
		var body struct{ Now time.Time }
		if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		standIns.clock.Set(body.Now)
	})
	router.Delete("/dev/clock", func(http.ResponseWriter, *http.Request) { standIns.clock.Reset() })
	router.Get("/dev/mail", func(w http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(w).Encode(standIns.mail.ListMessages())
	})
	router.Get("/dev/pushes", func(w http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(w).Encode(standIns.pushes.ListMessages())
	})
	router.Mount("/", apiHandler)
	return router
}
