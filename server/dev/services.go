package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"

	"dogear/server/internal/config"
)

const (
	connectTimeout          = 5 * time.Second
	invalidDatabaseSQLState = "3D000"
)

// prepareServices checks PostgreSQL and Redis, and creates the database if it does not exist.
func prepareServices(ctx context.Context, settings config.Config) error {
	return errors.Join(prepareDatabase(ctx, settings.DatabaseURL), checkRedis(ctx, settings.RedisURL))
}

func prepareDatabase(ctx context.Context, databaseURL string) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout

	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err == nil {
		return conn.Close(ctx)
	}
	refusal, isRefused := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isRefused:
		return fmt.Errorf("PostgreSQL is not running at %s:%d; start it or set DATABASE_URL", connConfig.Host, connConfig.Port)
	case refusal.Code != invalidDatabaseSQLState:
		return fmt.Errorf("PostgreSQL refused the connection (%s); set DATABASE_URL", refusal.Message)
	default:
		return createDatabase(ctx, connConfig)
	}
}

func createDatabase(ctx context.Context, connConfig *pgx.ConnConfig) error {
	adminConfig := connConfig.Copy()
	adminConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, adminConfig)
	if err != nil {
		return fmt.Errorf("connect to the postgres database: %w", err)
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connConfig.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", connConfig.Database, err)
	}
	return nil
}

func checkRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if client.Ping(ctx).Err() != nil {
		return fmt.Errorf("no Redis answers at %s; start it or set REDIS_URL", options.Addr)
	}
	return nil
}
