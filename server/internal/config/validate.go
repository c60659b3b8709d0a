package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes = 32
	minPoolSize    = 2
)

var domainPattern = regexp.MustCompile(`^[a-z0-9-]+(\.[a-z0-9-]+)+$`)

// listParseProblems splits the parser's error and names variables in place of struct fields.
func listParseProblems(err error) []error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return []error{err}
	}
	problems := slices.Clone(aggregate.Errors)
	for index, problem := range problems {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			problems[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return problems
}

func (c *Config) validate() []error {
	var problems []error
	// The parser has already reported a required value that is empty.
	check := func(name, value string, isValid func(string) bool, requirement string) {
		if value != "" && !isValid(value) {
			problems = append(problems, fmt.Errorf("%s must be %s", name, requirement))
		}
	}
	checkURL := func(name, value string, prefixes ...string) {
		check(name, value, matchURL(prefixes), "a URL that starts with "+strings.Join(prefixes, " or "))
	}

	checkURL("DATABASE_URL", c.DatabaseURL, "postgres://", "postgresql://")
	checkURL("REDIS_URL", c.RedisURL, "redis://", "rediss://")
	checkURL("PUBLIC_URL", c.PublicURL, "https://", "http://")
	checkURL("SMTP_URL", c.SMTPURL, "smtp://", "smtps://", "smtp+insecure://")
	checkURL("MEDIA_BUCKET_URL", c.MediaBucketURL, "file:///", "s3://")
	checkURL("PUSH_GATEWAY_URL", c.PushGatewayURL, "https://", "http://")
	check("UNIVERSITY_DOMAIN", c.UniversityDomain, domainPattern.MatchString, "a domain such as example.edu")
	check("JWT_SECRET", c.JWTSecret, isLongSecret, fmt.Sprintf("at least %d bytes", minSecretBytes))
	check("MAIL_FROM", c.MailFrom, isMailAddress, "an e-mail address")
	check("SUPPORT_EMAIL", c.SupportEmail, isBareMailAddress, "an e-mail address without a name")
	check("HTTP_ADDR", c.HTTPAddr, isListenAddress, "an address such as :8080")
	check("METRICS_ADDR", c.MetricsAddr, isListenAddress, "an address such as 127.0.0.1:9090")
	for _, proxy := range c.TrustedProxies {
		check("TRUSTED_PROXIES", proxy, isIPOrCIDR, fmt.Sprintf("IP addresses or CIDR ranges, not %q", proxy))
	}
	if c.DatabasePoolSize < minPoolSize {
		problems = append(problems, fmt.Errorf("DATABASE_POOL_SIZE must be at least %d", minPoolSize))
	}
	return problems
}

func matchURL(prefixes []string) func(string) bool {
	return func(value string) bool {
		_, err := url.Parse(value)
		return err == nil && slices.ContainsFunc(prefixes, func(prefix string) bool {
			return strings.HasPrefix(value, prefix) && value != prefix
		})
	}
}

func isLongSecret(value string) bool {
	return len(value) >= minSecretBytes
}

func isMailAddress(value string) bool {
	_, err := mail.ParseAddress(value)
	return err == nil
}

// isBareMailAddress accepts what can follow "mailto:".
func isBareMailAddress(value string) bool {
	parsed, err := mail.ParseAddress(value)
	return err == nil && parsed.Address == value
}

func isListenAddress(value string) bool {
	_, _, err := net.SplitHostPort(value)
	return err == nil
}

func isIPOrCIDR(value string) bool {
	_, _, err := net.ParseCIDR(value)
	return err == nil || net.ParseIP(value) != nil
}
