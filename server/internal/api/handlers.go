// Package api is the HTTP layer. A handler decodes, calls one feature method and encodes.
package api

import (
	"database/sql"
	"log/slog"

	"github.com/prometheus/client_golang/prometheus"

	"dogear/server/internal/account"
	"dogear/server/internal/catalog"
	"dogear/server/internal/chat"
	"dogear/server/internal/config"
	"dogear/server/internal/listing"
	"dogear/server/internal/media"
	"dogear/server/internal/moderation"
	"dogear/server/internal/pages"
	"dogear/server/internal/push"
	"dogear/server/internal/socket"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// Dependencies is what the handlers call.
type Dependencies struct {
	Config  config.Config
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	Pool    *sql.DB

	Sessions   *account.Sessions
	Accounts   *account.Service
	Moderation *moderation.Service
	Pages      *pages.Site

	Listings *listing.Service
	Media    *media.Service
	Catalog  *catalog.Service

	Chat       *chat.Service
	Sockets    *socket.Hub
	PushSender push.Sender
}

// handlers implements the operations of openapi.yaml, in one file per feature.
type handlers struct {
	Dependencies
}
