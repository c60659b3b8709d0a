package api

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/account"
)

type sessionKey struct{}

// authenticate requires a session unless the operation declares `security: []`.
func (h *handlers) authenticate(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations.find(c).isPublic {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, account.ErrUnauthorized)
			return
		}
		session, err := h.Sessions.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), sessionKey{}, session))
	}
}

// getSession returns the caller's session. It panics in the handler of a public operation.
func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionKey{}).(account.Session)
}

// getClientIP returns the caller's address, as reported by TRUSTED_PROXIES only.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
