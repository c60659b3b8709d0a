package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"strings"

	"dogear/server/dev/inbox"
)

//go:embed inbox_page.html
var inboxPageSource string

var inboxPage = template.Must(template.New("inbox").Parse(inboxPageSource))

// writeInboxPage points the links at requestOrigin, because a phone cannot open localhost.
func writeInboxPage(w http.ResponseWriter, messages []inbox.Message, publicURL, requestOrigin string) {
	slices.Reverse(messages)
	for index, message := range messages {
		messages[index].HTML = `<base target="_top">` + strings.ReplaceAll(message.HTML, publicURL, requestOrigin)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = inboxPage.Execute(w, messages)
}
