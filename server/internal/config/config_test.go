package config_test

import (
	"maps"
	"os"
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":      "postgres://localhost/dogear",
		"REDIS_URL":         "redis://localhost:6379",
		"PUBLIC_URL":        "https://dogear.example.edu/",
		"UNIVERSITY_DOMAIN": "Example.EDU",
		"JWT_SECRET":        "0123456789abcdef0123456789abcdef",
		"SMTP_URL":          "smtps://mail.example.edu",
		"MAIL_FROM":         "Dogear <dogear@example.edu>",
		"MEDIA_BUCKET_URL":  "file:///var/lib/dogear",
		"PUSH_GATEWAY_URL":  "http://localhost:8088",
		"SUPPORT_EMAIL":     "support@example.edu",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestLoadNormalizesValues(t *testing.T) {
	loaded, err := config.Load(buildEnvironment(map[string]string{
		"MEETUP_SPOTS":    "Library, Quad ,",
		"CAMPUS_TIMEZONE": "America/Los_Angeles",
	}))

	require.NoError(t, err)
	assert.Equal(t, "https://dogear.example.edu", loaded.PublicURL)
	assert.Equal(t, "example.edu", loaded.UniversityDomain)
	assert.Equal(t, []string{"Library", "Quad"}, loaded.MeetupSpots)
	assert.Equal(t, "America/Los_Angeles", loaded.CampusTimezone.String())
}

func TestLoadListsEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildEnvironment(nil) {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadListsEveryInvalidVariable(t *testing.T) {
	invalid := map[string]string{
		"JWT_SECRET":         "short",
		"SMTP_URL":           "mail.example.edu",
		"UNIVERSITY_DOMAIN":  "@example.edu",
		"CAMPUS_TIMEZONE":    "Campus/Nowhere",
		"TRUSTED_PROXIES":    "10.0.0.0/8,proxy",
		"DATABASE_POOL_SIZE": "0",
		"SUPPORT_EMAIL":      "Help <support@example.edu>",
		"HTTP_ADDR":          "8080",
	}

	_, err := config.Load(buildEnvironment(invalid))

	for name := range invalid {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadKeepsSecretsOutOfItsError(t *testing.T) {
	_, err := config.Load(buildEnvironment(map[string]string{"DATABASE_URL": "postgres://user:s3cret@host:port/db"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestTheDeploymentManualNamesEveryVariable(t *testing.T) {
	manual, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)

	for field := range reflect.TypeFor[config.Config]().Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		assert.True(t, strings.Contains(string(manual), "| `"+name+"`"), name)
	}
}
