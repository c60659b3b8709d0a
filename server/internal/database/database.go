// Package database opens, migrates and listens to PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dogear/server/internal/clock"
	"dogear/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 5 * time.Minute
)

// Options configures a connection pool.
type Options struct {
	URL      string
	PoolSize int
	// Clock backs GORM's NowFunc, and with it CreatedAt and UpdatedAt.
	Clock clock.Clock
	// Tracer, when set, observes every statement.
	Tracer pgx.QueryTracer
}

// Open connects to PostgreSQL. The caller closes the returned pool, which backs the GORM handle.
func Open(options Options) (*gorm.DB, *sql.DB, error) {
	connConfig, err := parseURL(options.URL)
	if err != nil {
		return nil, nil, err
	}
	connConfig.Tracer = options.Tracer

	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(options.PoolSize)
	pool.SetMaxIdleConns(options.PoolSize)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                options.Clock.Now,
		// GORM's logger prints bound values. Callers log the returned errors instead.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, pool, nil
}

// Migrate applies pending migrations under a session lock, so instances can start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	const retrySeconds, maxRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retrySeconds, maxRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.FS, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = connectTimeout
	}
	return connConfig, nil
}

func registerTypes(_ context.Context, conn *pgx.Conn) error {
	// A uuid.UUID argument arrives as a string, which the binary format accepts only on a slow second attempt.
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
