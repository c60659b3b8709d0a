package testbed

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

func (t *Testbed) startPostgreSQL(ctx context.Context, settings []string) error {
	output, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return fmt.Errorf("locate PostgreSQL with pg_config: %w", err)
	}
	t.PostgreSQLBinDirectory = strings.TrimSpace(string(output))
	dataDirectory := filepath.Join(t.Directory, "postgresql")
	credential, err := createDataDirectory(dataDirectory)
	if err != nil {
		return err
	}

	initdb := exec.CommandContext(ctx, filepath.Join(t.PostgreSQLBinDirectory, "initdb"),
		"--pgdata", dataDirectory, "--username", "dogear", "--auth", "trust", "--encoding", "UTF8", "--no-sync")
	initdb.Dir, initdb.SysProcAttr = dataDirectory, &syscall.SysProcAttr{Credential: credential}
	if output, err := initdb.CombinedOutput(); err != nil {
		return fmt.Errorf("initdb: %w\n%s", err, output)
	}

	address, err := findFreeAddress(ctx)
	if err != nil {
		return err
	}
	arguments := []string{"-D", dataDirectory, "-k", "", "-h", "127.0.0.1", "-p", strconv.Itoa(address.Port)}
	for _, setting := range settings {
		arguments = append(arguments, "-c", setting)
	}
	t.DatabaseURL = fmt.Sprintf("postgres://dogear@%s/postgres", address)
	t.PostgreSQL = &Process{
		name: filepath.Join(t.PostgreSQLBinDirectory, "postgres"), arguments: arguments, credential: credential,
		logPath: filepath.Join(t.Directory, "postgresql.log"), checkReady: t.pingPostgreSQL,
	}
	return t.startProcess(ctx, t.PostgreSQL)
}

// createDataDirectory returns the user to run PostgreSQL as, because it refuses to run as root.
func createDataDirectory(path string) (*syscall.Credential, error) {
	if err := os.Mkdir(path, 0o700); err != nil || os.Geteuid() != 0 {
		return nil, err
	}
	owner, err := user.Lookup("nobody")
	if err != nil {
		return nil, err
	}
	var credential syscall.Credential
	if _, err := fmt.Sscan(owner.Uid+" "+owner.Gid, &credential.Uid, &credential.Gid); err != nil {
		return nil, err
	}
	return &credential, os.Chown(path, int(credential.Uid), int(credential.Gid))
}

func (t *Testbed) pingPostgreSQL(ctx context.Context) error {
	conn, err := pgx.Connect(ctx, t.DatabaseURL)
	if err != nil {
		return err
	}
	return conn.Close(ctx)
}

func (t *Testbed) startRedis(ctx context.Context) error {
	address, err := findFreeAddress(ctx)
	if err != nil {
		return err
	}
	t.redisAddress = address.String()
	t.Redis = &Process{
		name:       "redis-server",
		arguments:  []string{"--bind", "127.0.0.1", "--port", strconv.Itoa(address.Port), "--save", "", "--dir", t.Directory},
		logPath:    filepath.Join(t.Directory, "redis.log"),
		checkReady: func(ctx context.Context) error { return t.RunRedisCommand(ctx, "PING") },
	}
	return t.startProcess(ctx, t.Redis)
}

// RunRedisCommand sends command to the testbed's own Redis.
func (t *Testbed) RunRedisCommand(ctx context.Context, command string) error {
	client := redis.NewClient(&redis.Options{Addr: t.redisAddress, MaxRetries: -1})
	defer client.Close()
	return client.Do(ctx, command).Err()
}
