package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
)

// statusClientClosedRequest is nginx's status for a client that left before the reply.
const statusClientClosedRequest = 499

var (
	errMalformedBody      = apperror.New(apitypes.ErrorCodeMalformedRequest, "The request body is not valid.")
	errMalformedParameter = apperror.New(apitypes.ErrorCodeMalformedRequest, "A path or query parameter is not valid.")
	errBodyTooLarge       = apperror.New(apitypes.ErrorCodePayloadTooLarge, "The request body is over 64 KB.")
)

func getHTTPStatus(code apitypes.ErrorCode) int {
	switch code {
	case apitypes.ErrorCodeUnauthorized, apitypes.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case apitypes.ErrorCodeForbidden, apitypes.ErrorCodeAccountNotActivated, apitypes.ErrorCodeAccountSuspended,
		apitypes.ErrorCodeOwnListing, apitypes.ErrorCodeOwnMeetup:
		return http.StatusForbidden
	case apitypes.ErrorCodeNotFound:
		return http.StatusNotFound
	case apitypes.ErrorCodeListingLimit, apitypes.ErrorCodeListingClosed, apitypes.ErrorCodeInvalidTransition,
		apitypes.ErrorCodeConversationClosed, apitypes.ErrorCodeUserDeleted, apitypes.ErrorCodeUserUnavailable,
		apitypes.ErrorCodeMeetupNotOpen, apitypes.ErrorCodeMeetupPast:
		return http.StatusConflict
	case apitypes.ErrorCodePayloadTooLarge, apitypes.ErrorCodePhotoTooLarge:
		return http.StatusRequestEntityTooLarge
	case apitypes.ErrorCodeRate:
		return http.StatusTooManyRequests
	case apitypes.ErrorCodeInternal:
		return http.StatusInternalServerError
	case apitypes.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusBadRequest
	}
}

// writeError is the only error encoder. The cause of a 5xx goes to the request log alone.
func writeError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = media.ErrFileTooLarge
	}
	response := apperror.From(err).ToResponse()
	status := getHTTPStatus(response.Code)
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if response.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*response.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(status, response)
}

func writeDecodeError(c *gin.Context, err error) {
	typeError, ok := errors.AsType[*json.UnmarshalTypeError](err)
	switch {
	case !ok || typeError.Field == "":
		writeError(c, errMalformedBody)
	case typeError.Type.Kind() == reflect.Int:
		writeError(c, apperror.NewFieldError(typeError.Field, "Use a whole number."))
	default:
		writeError(c, apperror.NewFieldError(typeError.Field, "This value isn't valid."))
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's query string.
func recoverPanics(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
