package main

import (
	"encoding/json"
	"net"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"dogear/server/dev/apiclient"
	"dogear/server/dev/demo"
	"dogear/server/dev/inbox"
	"dogear/server/internal/apitypes"
)

// appLinkPrefix replaces dogear://, which opens neither Expo Go nor the browser.
const appLinkPrefix = "/dev/open/"

var phoneUserAgent = regexp.MustCompile(`iPhone|iPad|Android`)

func newRoutes(settings devSettings, mailInbox *inbox.Inbox, students *demo.Students) *http.ServeMux {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /dev/inbox", func(w http.ResponseWriter, r *http.Request) {
		writeInboxPage(w, mailInbox.ListMessages(), settings.PublicURL, "http://"+r.Host)
	})
	routes.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		isForOthers := func(message inbox.Message) bool { return message.To != r.FormValue("to") }
		writeResult(w, append([]inbox.Message{}, slices.DeleteFunc(mailInbox.ListMessages(), isForOthers)...), nil)
	})
	routes.HandleFunc("POST /dev/students", func(w http.ResponseWriter, r *http.Request) {
		student, err := students.SignIn(r.Context(), r.FormValue("username"), r.FormValue("displayName"))
		writeResult(w, student, err)
	})
	routes.HandleFunc("POST /dev/messages", func(w http.ResponseWriter, r *http.Request) {
		message, err := relayMessage(r, settings.PublicURL)
		writeResult(w, message, err)
	})
	routes.HandleFunc("GET "+appLinkPrefix, func(w http.ResponseWriter, r *http.Request) {
		http.Redirect(w, r, getAppLink(r, settings.appPort), http.StatusFound)
	})
	return routes
}

// relayMessage sends the request's body over a socket, for flows in Node 20, which has no WebSocket.
func relayMessage(r *http.Request, baseURL string) (apitypes.Message, error) {
	var event apitypes.MessageSendEvent
	if err := json.NewDecoder(r.Body).Decode(&event); err != nil {
		return apitypes.Message{}, err
	}
	token := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	return apiclient.Client{BaseURL: baseURL, Token: token}.SendMessage(r.Context(), event)
}

// getAppLink sends a phone to Expo Go and any other client to the web app, on the host it asked.
func getAppLink(r *http.Request, appPort string) string {
	host, _, _ := net.SplitHostPort(r.Host)
	address, target := net.JoinHostPort(host, appPort), strings.TrimPrefix(r.URL.RequestURI(), appLinkPrefix)
	if phoneUserAgent.MatchString(r.UserAgent()) {
		return "exp://" + address + "/--/" + target
	}
	return "http://" + address + "/" + target
}

// allowOrigins answers CORS for the web app, which runs on another port than the API.
func allowOrigins(origins []string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Vary", "Origin")
		if origin := r.Header.Get("Origin"); slices.Contains(origins, origin) {
			w.Header().Set("Access-Control-Allow-Origin", origin)
			w.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
			w.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
		}
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
		}
	})
}

func writeResult(w http.ResponseWriter, value any, err error) {
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(value)
}
