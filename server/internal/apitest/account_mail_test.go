package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestMailRequestsReplyAlikeForKnownAndUnknownAddresses(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")
	signUp := func(email string) testenv.Response { return f.signUp(email, otherPassword) }

	for _, request := range []func(string) testenv.Response{f.resendByEmail, f.requestReset, f.requestWebDeletion, signUp} {
		known, unknown := request(mayaEmail), request(unknownEmail)

		assert.Less(t, known.Status, http.StatusMultipleChoices)
		assert.Equal(t, known.Status, unknown.Status)
		assert.Equal(t, known.Body, unknown.Body)
	}
}

func TestAnUnknownAddressGetsNoMail(t *testing.T) {
	f := startAccounts(t)

	f.resendByEmail(unknownEmail).RequireStatus(http.StatusAccepted)
	f.requestReset(unknownEmail).RequireStatus(http.StatusAccepted)

	assert.Empty(t, f.flushMail())
}

func TestResendWaits60SecondsAfterSignUp(t *testing.T) {
	f := startAccounts(t)
	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)

	refusal := f.resendByEmail(mayaEmail).RequireError(apitypes.ErrorCodeRate)
	f.advanceClock(time.Duration(*refusal.RetryAfterSeconds) * time.Second)
	f.resendByEmail(mayaEmail).RequireStatus(http.StatusAccepted)

	assert.InDelta(t, 50, *refusal.RetryAfterSeconds, 10)
	assert.Len(t, f.flushMail(), 2)
}

func TestTheMailCooldownAppliesToKnownAndUnknownAddresses(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")

	for _, email := range []string{mayaEmail, unknownEmail} {
		f.requestReset(email).RequireStatus(http.StatusAccepted)
		f.requestReset(email).RequireError(apitypes.ErrorCodeRate)
	}
}

func TestTheHourlyMailLimitAppliesToKnownAndUnknownAddresses(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")

	for _, email := range []string{mayaEmail, unknownEmail} {
		for range 5 {
			f.requestReset(email).RequireStatus(http.StatusAccepted)
			f.advanceClock(time.Minute)
		}
		assert.Greater(t, *f.requestReset(email).RequireError(apitypes.ErrorCodeRate).RetryAfterSeconds, 60)
	}
}

func TestOneIPAddressMayRequestMailForOver1000Students(t *testing.T) {
	f := startAccounts(t)
	f.requestReset(unknownEmail).RequireStatus(http.StatusAccepted)

	f.Exec("UPDATE rate_limits SET hit_count = 4999 WHERE key LIKE 'mail.ip:%'")

	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)
	f.signUp("alex@example.edu", testenv.Password).RequireError(apitypes.ErrorCodeRate)
}

func TestADisplayNameStaysTextInMail(t *testing.T) {
	f := startAccounts(t)

	f.Anonymous.Post("/auth/signup", testenv.Object{
		"email": mayaEmail, "displayName": "<b>Maya</b>\r\nX-Extra: 1", "password": testenv.Password,
	}).RequireStatus(http.StatusAccepted)

	message := f.getLastMail()
	assert.Contains(t, message.Text, "Hi <b>Maya</b> X-Extra: 1,")
	assert.Contains(t, message.HTML, "Hi &lt;b&gt;Maya&lt;/b&gt; X-Extra: 1,")
	assert.Empty(t, message.Header.Get("X-Extra"))
}

func TestMailIsRetriedAfterATemporaryFailure(t *testing.T) {
	f := startAccounts(t)
	f.Inbox.SetFailure(&smtp.SMTPError{Code: 451, Message: mayaEmail + " is greylisted"})
	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)
	testenv.WaitUntil(t, "the job has been retried", func() bool { return f.CountRows("email_tokens") >= 2 })

	f.Inbox.SetFailure(nil)

	f.activate(testenv.GetLinkToken(f.getLastMail())).RequireStatus(http.StatusOK)
}

func TestMailIsDroppedAfterAPermanentFailure(t *testing.T) {
	f := startAccounts(t)
	f.Inbox.SetFailure(&smtp.SMTPError{Code: 550, Message: mayaEmail + " has no mailbox"})

	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)

	assert.Empty(t, f.flushMail())
	assert.Contains(t, f.Logs.String(), "reply code 550")
}
