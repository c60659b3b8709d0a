// Package config reads and validates the server's environment.
package config

import (
	"errors"
	"strings"
	"time"
	_ "time/tzdata" // CAMPUS_TIMEZONE must resolve on hosts without a zone database.

	"github.com/caarlos0/env/v11"
)

// Config holds every setting of the server.
type Config struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	PublicURL        string `env:"PUBLIC_URL,notEmpty"`
	UniversityDomain string `env:"UNIVERSITY_DOMAIN,notEmpty"`
	JWTSecret        string `env:"JWT_SECRET,notEmpty"`
	SMTPURL          string `env:"SMTP_URL,notEmpty"`
	MailFrom         string `env:"MAIL_FROM,notEmpty"`
	MediaBucketURL   string `env:"MEDIA_BUCKET_URL,notEmpty"`
	PushGatewayURL   string `env:"PUSH_GATEWAY_URL,notEmpty"`
	SupportEmail     string `env:"SUPPORT_EMAIL,notEmpty"`

	HTTPAddr         string   `env:"HTTP_ADDR"          envDefault:":8080"`
	MetricsAddr      string   `env:"METRICS_ADDR"`
	DatabasePoolSize int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	TrustedProxies   []string `env:"TRUSTED_PROXIES"`

	CampusTimezone *time.Location `env:"CAMPUS_TIMEZONE" envDefault:"UTC"`
	MeetupSpots    []string       `env:"MEETUP_SPOTS"    envDefault:"Main library entrance,Student union,Campus bookstore,Dining hall"`

	IOSAppID                string   `env:"IOS_APP_ID"`
	IOSBundleID             string   `env:"IOS_BUNDLE_ID"   envDefault:"app.dogear.mobile"`
	AndroidPackage          string   `env:"ANDROID_PACKAGE" envDefault:"app.dogear.mobile"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Load parses environment. Its error lists every problem, one per line, and holds no secret.
func Load(environment map[string]string) (Config, error) {
	var config Config
	problems := listParseProblems(env.ParseWithOptions(&config, env.Options{Environment: environment}))
	config.normalize()
	problems = append(problems, config.validate()...)
	return config, errors.Join(problems...)
}

func (c *Config) normalize() {
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	c.PushGatewayURL = strings.TrimRight(c.PushGatewayURL, "/")
	c.UniversityDomain = strings.ToLower(strings.TrimSpace(c.UniversityDomain))
	c.TrustedProxies = trimItems(c.TrustedProxies)
	c.MeetupSpots = trimItems(c.MeetupSpots)
	c.AndroidCertFingerprints = trimItems(c.AndroidCertFingerprints)
}

func trimItems(items []string) []string {
	trimmed := make([]string, 0, len(items))
	for _, item := range items {
		if item = strings.TrimSpace(item); item != "" {
			trimmed = append(trimmed, item)
		}
	}
	return trimmed
}
