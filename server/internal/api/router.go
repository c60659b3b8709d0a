package api

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/apperror"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// NewServer returns an HTTP server that cuts off slow clients.
func NewServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
}

// NewRouter returns the handler for every route.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequests(h.Logger, h.Metrics), recoverPanics, setDefaultHeaders, checkURL)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.ErrNotFound) })

	registerOperations(router.Group("", limitDuration(operations), h.authenticate(operations), checkBody(operations)), h)
	router.GET("/ws", h.openSocket)
	h.Pages.RegisterRoutes(router.Group("", limitDuration(operations)))

	return router, nil
}

func registerOperations(router gin.IRouter, h *handlers) {
	server := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{copyContext, setJSONLength}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodeError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(router, server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errMalformedParameter) },
	})
}

// copyContext lets handlers pass their ctx on. Gin reuses the original for a later request, while
// database/sql can still be reading it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	// React Native's HTTP stack would otherwise keep one account's replies on disk.
	c.Header("Cache-Control", "no-store")
}
