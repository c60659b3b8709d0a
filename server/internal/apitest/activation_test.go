package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/mail"
	"dogear/server/internal/testenv"
)

func TestAnActivationLinkSurvivesAMailScanner(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.Anonymous.Get(strings.TrimPrefix(f.getLastMail().Links[0], f.BaseURL)).RequireStatus(http.StatusOK)

	f.activate(token).RequireStatus(http.StatusOK)
}

func TestAnActivationLinkWorksOnce(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.activate(token).RequireStatus(http.StatusOK)

	f.activate(token).RequireError(apitypes.ErrorCodeTokenUsed)
}

func TestAnActivationLinkExpiresAfter24Hours(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.advanceClock(24 * time.Hour)

	f.activate(token).RequireError(apitypes.ErrorCodeTokenExpired)
}

func TestResendLeavesTheEarlierLinkValid(t *testing.T) {
	f := startAccounts(t)
	firstToken := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))
	f.advanceClock(23 * time.Hour)

	assert.NotEqual(t, firstToken, f.getMailedToken(f.resendByEmail(mayaEmail)))

	f.activate(firstToken).RequireStatus(http.StatusOK)
}

func TestAnExpiredLinksTokenRequestsANewLink(t *testing.T) {
	f := startAccounts(t)
	expiredToken := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))
	f.advanceClock(25 * time.Hour)

	f.activate(f.getMailedToken(f.resendByToken(expiredToken))).RequireStatus(http.StatusOK)
}

func TestResendForAUsedLinkSaysThatTheAccountExists(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))
	f.activate(token).RequireStatus(http.StatusOK)
	f.advanceClock(time.Minute)

	f.resendByToken(token).RequireStatus(http.StatusAccepted)

	assert.Equal(t, mail.AccountExists.Subject, f.getLastMail().Subject)
}

func TestAnUnknownTokenIsInvalid(t *testing.T) {
	f := startAccounts(t)

	for _, token := range []string{"", "NOT-A-TOKEN"} {
		f.activate(token).RequireError(apitypes.ErrorCodeTokenInvalid)
		f.resendByToken(token).RequireError(apitypes.ErrorCodeTokenInvalid)
		f.confirmReset(token, otherPassword).RequireError(apitypes.ErrorCodeTokenInvalid)
	}
}

func TestATokenServesOnlyItsOwnPurpose(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.confirmReset(token, otherPassword).RequireError(apitypes.ErrorCodeTokenInvalid)
	f.confirmWebDeletion(token, "DELETE").RequireStatus(http.StatusBadRequest)
}

func TestResendNeedsAnAddressOrAToken(t *testing.T) {
	f := startAccounts(t)

	f.Anonymous.Post("/auth/resend", testenv.Object{}).RequireFieldError("email")
}

func TestNeitherATokenNorAPasswordIsStored(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	dump := f.dumpDatabase()

	assert.Contains(t, dump, mayaEmail)
	assert.NotContains(t, dump, token)
	assert.NotContains(t, dump, testenv.Password)
}
