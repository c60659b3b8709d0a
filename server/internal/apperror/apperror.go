// Package apperror defines the errors that a client may see.
package apperror

import (
	"context"
	"errors"
	"math"
	"time"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
)

// Error has a stable code and text that is safe to show to a student.
type Error struct {
	Code       apitypes.ErrorCode
	Message    string
	Fields     Fields
	RetryAfter time.Duration
}

// Errors that several features return.
var (
	ErrNotFound    = New(apitypes.ErrorCodeNotFound, "We couldn't find that.")
	ErrForbidden   = New(apitypes.ErrorCodeForbidden, "You can't do that.")
	ErrUnavailable = New(apitypes.ErrorCodeUnavailable, "Dogear is unavailable. Try again in a moment.")
	ErrInternal    = New(apitypes.ErrorCodeInternal, "Something went wrong. Try again.")
)

// New returns an error with a code and a safe message.
func New(code apitypes.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewFieldError returns a validation_failed error for one field.
func NewFieldError(field, message string) error {
	return Fields{field: message}.Err()
}

// From returns what a client may see of err: the Error in its chain, or else a generic one.
func From(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return ErrUnavailable
	}
	return ErrInternal
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// ToResponse returns the API's form of the error.
func (e *Error) ToResponse() apitypes.Error {
	response := apitypes.Error{Code: e.Code, Message: e.Message}
	if len(e.Fields) > 0 {
		response.Fields = new(apitypes.FieldErrors(e.Fields))
	}
	if e.RetryAfter > 0 {
		response.RetryAfterSeconds = new(int(math.Ceil(e.RetryAfter.Seconds())))
	}
	return response
}

// Fields maps a request field's JSON name to the text shown beside that field.
type Fields map[string]string

// Err returns a validation_failed error, or nil when no field has a message.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Code: apitypes.ErrorCodeValidationFailed, Message: "Check the highlighted fields.", Fields: f}
}
