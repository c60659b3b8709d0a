package main

import (
	"cmp"
	"fmt"
	"maps"
	"net"
	"net/url"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"dogear/server/internal/config"
)

type devSettings struct {
	config.Config
	appPort    string
	appOrigins []string
}

// loadSettings gives every variable a development default, which the environment overrides.
func loadSettings(smtpURL string) (devSettings, error) {
	_, apiPort, err := net.SplitHostPort(cmp.Or(os.Getenv("HTTP_ADDR"), ":8080"))
	if err != nil {
		return devSettings{}, fmt.Errorf("parse HTTP_ADDR: %w", err)
	}
	// Every clone on a machine uses the same database, so they share its photos too.
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return devSettings{}, err
	}
	mediaDirectory := filepath.Join(cacheDirectory, "dogear", "media")
	bucketURL := url.URL{Scheme: "file", Path: filepath.ToSlash(mediaDirectory), RawQuery: "create_dir=true"}

	environment := map[string]string{
		"DATABASE_URL":      "postgres://localhost:5432/dogear_dev",
		"REDIS_URL":         "redis://localhost:6379",
		"PUBLIC_URL":        "http://localhost:" + apiPort,
		"UNIVERSITY_DOMAIN": "example.edu",
		"JWT_SECRET":        "development-secret-that-protects-nothing",
		"MAIL_FROM":         "Dogear <dogear@example.edu>",
		"MEDIA_BUCKET_URL":  bucketURL.String(),
		"SUPPORT_EMAIL":     "support@example.edu",
		"MEETUP_SPOTS":      "Main Library entrance,Student Union,Science Hall lobby,Campus Safety desk",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	// Development never sends real mail or pushes. The fake sender does not read the gateway URL.
	environment["SMTP_URL"] = smtpURL
	environment["PUSH_GATEWAY_URL"] = environment["PUBLIC_URL"]

	settings := devSettings{appPort: cmp.Or(os.Getenv("DEV_APP_PORT"), "8081")}
	for _, host := range []string{"localhost", "127.0.0.1"} {
		settings.appOrigins = append(settings.appOrigins, "http://"+net.JoinHostPort(host, settings.appPort))
	}
	settings.Config, err = config.Load(environment)
	return settings, err
}
