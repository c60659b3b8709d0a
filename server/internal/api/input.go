package api

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
	"dogear/server/internal/text"
)

const (
	maxJSONBytes = 64 << 10
	// maxUploadBytes is the largest photo and its multipart framing.
	maxUploadBytes = media.MaxFileBytes + 16<<10

	operationTimeout = 20 * time.Second
	uploadTimeout    = 3 * time.Minute
)

// checkURL refuses a path or query that PostgreSQL could not take as text.
func checkURL(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !text.IsStorable(query) || !text.IsStorable(c.Request.URL.Path) {
		writeError(c, errMalformedParameter)
	}
}

func limitDuration(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		timeout := operationTimeout
		if operations.find(c).isUpload {
			timeout = uploadTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func checkBody(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		var err error
		switch operation := operations.find(c); {
		case operation.isUpload:
			err = limitUpload(c)
		case operation.hasJSONBody:
			err = checkJSONBody(c, operation.requiredFields)
		}
		if err != nil {
			writeError(c, err)
		}
	}
}

// limitUpload caps the body's size and extends the server's deadlines for a slow phone connection.
func limitUpload(c *gin.Context) error {
	if c.Request.ContentLength > maxUploadBytes {
		return media.ErrFileTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	controller := http.NewResponseController(c.Writer)
	deadline := time.Now().Add(uploadTimeout)
	if err := controller.SetReadDeadline(deadline); err != nil {
		return err
	}
	return controller.SetWriteDeadline(deadline.Add(writeTimeout))
}

// checkJSONBody refuses what decoding into a struct would hide: a missing price would read as 0.
func checkJSONBody(c *gin.Context, requiredFields []string) error {
	if c.Request.ContentLength > maxJSONBytes {
		return errBodyTooLarge
	}
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxJSONBytes+1))
	if len(body) > maxJSONBytes {
		return errBodyTooLarge
	}
	var values map[string]json.RawMessage
	if err != nil || !utf8.Valid(body) || json.Unmarshal(body, &values) != nil || values == nil {
		return errMalformedBody
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))

	fields := apperror.Fields{}
	for _, name := range requiredFields {
		if value, isPresent := values[name]; !isPresent || string(value) == "null" {
			fields[name] = "This is required."
		}
	}
	for name, value := range values {
		if hasEscapedNUL(value) {
			fields[name] = "Remove the unsupported character."
		}
	}
	return fields.Err()
}

// hasEscapedNUL first drops escaped backslashes, so that the six characters \u0000 stay valid text.
func hasEscapedNUL(value json.RawMessage) bool {
	return bytes.Contains(bytes.ReplaceAll(value, []byte(`\\`), []byte("_")), []byte(`\u0000`))
}
