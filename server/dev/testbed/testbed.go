// Package testbed runs the production binary on loopback against temporary PostgreSQL and Redis
// processes, a local SMTP server and a local push gateway. Run its callers from the server directory.
package testbed

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"syscall"

	"gorm.io/gorm"

	"dogear/server/dev/apiclient"
	"dogear/server/dev/demo"
	"dogear/server/internal/clock"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
)

// Testbed owns its processes and files until Close.
type Testbed struct {
	// Directory holds the data, the binary and each process's log.
	Directory              string
	DatabaseURL            string
	PostgreSQLBinDirectory string
	Config                 config.Config
	DB                     *gorm.DB
	Students               *demo.Students

	PostgreSQL *Process
	Redis      *Process
	Mail       *MailServer
	Gateway    *Gateway

	redisAddress   string
	environment    map[string]string
	closeFunctions []func()
}

// Instance is one process of the production binary.
type Instance struct {
	*Process
	URL string
}

// Start builds the binary and starts every dependency. postgreSQLSettings are "name=value" pairs.
func Start(ctx context.Context, postgreSQLSettings ...string) (*Testbed, error) {
	directory, err := os.MkdirTemp("", "dogear-testbed-")
	if err != nil {
		return nil, err
	}
	testbed := &Testbed{Directory: directory, Mail: &MailServer{}, Gateway: &Gateway{}}
	testbed.closeFunctions = []func(){testbed.Mail.Stop, testbed.Gateway.Stop}

	for _, step := range []func(context.Context) error{
		// PostgreSQL may run as another user, who must be able to enter the directory.
		func(context.Context) error { return os.Chmod(directory, 0o711) },
		testbed.buildBinary,
		func(ctx context.Context) error { return testbed.startPostgreSQL(ctx, postgreSQLSettings) },
		testbed.startRedis,
		testbed.Mail.Start,
		testbed.Gateway.Start,
		testbed.openDatabase,
	} {
		if err := step(ctx); err != nil {
			testbed.Close(err)
			return nil, err
		}
	}
	return testbed, nil
}

// StartInstance starts a server. overrides are added to its environment.
func (t *Testbed) StartInstance(ctx context.Context, overrides map[string]string) (*Instance, error) {
	address, err := findFreeAddress(ctx)
	if err != nil {
		return nil, err
	}
	environment := maps.Clone(t.environment)
	maps.Copy(environment, overrides)
	environment["HTTP_ADDR"] = address.String()

	instance := &Instance{URL: "http://" + address.String()}
	instance.Process = &Process{
		name:    filepath.Join(t.Directory, "server"),
		logPath: filepath.Join(t.Directory, fmt.Sprintf("server-%d.log", address.Port)),
		checkReady: func(ctx context.Context) error {
			return apiclient.Client{BaseURL: instance.URL}.Call(ctx, http.MethodGet, "/readyz", nil, nil)
		},
	}
	for name, value := range environment {
		instance.env = append(instance.env, name+"="+value)
	}
	return instance, t.startProcess(ctx, instance.Process)
}

// Close stops everything. It deletes Directory, unless failure is set and the logs are needed.
func (t *Testbed) Close(failure error) {
	for _, closeFunction := range slices.Backward(t.closeFunctions) {
		closeFunction()
	}
	if failure != nil {
		fmt.Fprintln(os.Stderr, "Logs are in", t.Directory)
		return
	}
	_ = os.RemoveAll(t.Directory)
}

func (t *Testbed) startProcess(ctx context.Context, process *Process) error {
	t.closeFunctions = append(t.closeFunctions, func() { process.Stop(syscall.SIGINT) })
	return process.Start(ctx)
}

func (t *Testbed) buildBinary(ctx context.Context) error {
	build := exec.CommandContext(ctx, "go", "build", "-o", filepath.Join(t.Directory, "server"), "./cmd/server")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return nil
}

func (t *Testbed) openDatabase(ctx context.Context) (err error) {
	t.environment = map[string]string{
		"DATABASE_URL":      t.DatabaseURL,
		"REDIS_URL":         "redis://" + t.redisAddress,
		"PUBLIC_URL":        "https://dogear.test",
		"UNIVERSITY_DOMAIN": "example.edu",
		"JWT_SECRET":        "testbed-secret-that-protects-nothing",
		"SMTP_URL":          "smtp+insecure://" + t.Mail.address,
		"MAIL_FROM":         "dogear@example.edu",
		"MEDIA_BUCKET_URL":  "file://" + filepath.Join(t.Directory, "media") + "?create_dir=true",
		"PUSH_GATEWAY_URL":  "http://" + t.Gateway.address,
		"SUPPORT_EMAIL":     "support@example.edu",
	}
	if t.Config, err = config.Load(t.environment); err != nil {
		return err
	}
	db, pool, err := database.Open(database.Options{URL: t.DatabaseURL, PoolSize: 4, Clock: clock.System{}})
	if err != nil {
		return err
	}
	t.closeFunctions = append(t.closeFunctions, func() { _ = pool.Close() })
	t.DB, t.Students = db, demo.NewStudents(db, t.Config)
	return database.Migrate(ctx, pool)
}
