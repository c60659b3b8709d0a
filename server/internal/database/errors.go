package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes, from the appendix "PostgreSQL Error Codes".
const (
	classConnectionException   = "08"
	classTransactionRollback   = "40"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

// IsUnavailable reports whether err is an outage or a deadlock, after which the same statement can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(pgError.Code, classConnectionException) ||
			strings.HasPrefix(pgError.Code, classTransactionRollback) ||
			strings.HasPrefix(pgError.Code, classInsufficientResources) ||
			strings.HasPrefix(pgError.Code, classOperatorIntervention)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
