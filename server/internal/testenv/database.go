package testenv

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dogear/server/internal/database"
	"dogear/server/migrations"
)

// These keep the test binaries of `go test ./...` under PostgreSQL's default of 100 connections.
const (
	maxParallelDatabases = 3
	poolSize             = 4
)

var databaseSlots = make(chan struct{}, maxParallelDatabases)

// Database is a migrated database that belongs to one test.
type Database struct {
	URL   string
	DB    *gorm.DB
	Clock *Clock
}

// CreateDatabase marks t as parallel and gives it its own database, on the server of DATABASE_URL
// or else on localhost.
func CreateDatabase(t *testing.T) *Database {
	t.Helper()
	t.Parallel()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err)
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      url.QueryEscape(server.User),
		Password:                  url.QueryEscape(server.Password),
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}, migrator{})

	clock := &Clock{}
	db, pool, err := database.Open(database.Options{URL: instance.URL(), PoolSize: poolSize, Clock: clock})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return &Database{URL: instance.URL(), DB: db, Clock: clock}
}

// GetRedisURL returns REDIS_URL, or else the address on localhost.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.FS, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
