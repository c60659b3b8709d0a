package mail

import (
	"errors"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

func newClient(smtpURL string) (*gomail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("URL is malformed")
	}

	options, authType := []gomail.Option{gomail.WithTimeout(smtpTimeout)}, gomail.SMTPAuthAutoDiscover
	switch parsed.Scheme {
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithPort(gomail.DefaultPortTLS))
	case "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		return nil, errors.New("scheme must be smtp, smtps or smtp+insecure")
	}

	if parsed.Port() != "" {
		port, err := strconv.Atoi(parsed.Port())
		if err != nil {
			return nil, err
		}
		options = append(options, gomail.WithPort(port))
	}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(parsed.Hostname(), options...)
}
