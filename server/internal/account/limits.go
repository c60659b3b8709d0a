package account

import (
	"time"

	"gorm.io/gorm"

	"dogear/server/internal/ratelimit"
)

// A whole campus shares a few IP addresses, so the limits per e-mail address are the tight ones.
// They count known and unknown addresses alike.
var (
	signInPerEmail = ratelimit.Rule{Name: "sign_in.email", Limit: 10, Window: 15 * time.Minute}
	signInPerIP    = ratelimit.Rule{Name: "sign_in.ip", Limit: 5000, Window: 15 * time.Minute}
	mailPerIP      = ratelimit.Rule{Name: "mail.ip", Limit: 5000, Window: time.Hour}
	// repeatedSignUpMail drops the mail of a sign-up that would repeat the previous one.
	repeatedSignUpMail = ratelimit.Rule{Name: "mail.repeated_sign_up", Limit: 1, Window: time.Minute}
)

// Each mailRequest has its own limits, so that a stranger's sign-ups cannot block a password reset.

func (r mailRequest) getCooldown() ratelimit.Rule {
	return ratelimit.Rule{Name: "mail.cooldown." + string(r), Limit: 1, Window: time.Minute}
}

func (r mailRequest) getHourlyLimit() ratelimit.Rule {
	return ratelimit.Rule{Name: "mail.hourly." + string(r), Limit: 5, Window: time.Hour}
}

// resetEmailLimits deletes every counter whose key derives from email.
func resetEmailLimits(tx *gorm.DB, email string) error {
	rules := []ratelimit.Rule{signInPerEmail}
	for _, request := range []mailRequest{requestActivation, requestPasswordReset, requestDeletion} {
		rules = append(rules, request.getCooldown(), request.getHourlyLimit())
	}
	for _, rule := range rules {
		if err := rule.Reset(tx, email); err != nil {
			return err
		}
	}
	return nil
}
